import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState } from 'react';

import { getCheckIntervalDays } from '../../core/lightning/reminders.js';
import { useIsOffline, useRuntime, useServices } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { StatusView } from '../common/status-view.js';
import { FeePicker } from '../fees/fee-picker.js';
import { GlassButton } from '../glass/glass-button.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { usePeerNames } from '../spending/use-spending.js';
import { TransferFailure } from './transfer-failure.js';
import { useTransferDraft } from './transfer-layout.js';
import { useShowStatus } from './use-show-status.js';
import { useTransferResult } from './use-transfer-result.js';

export function ReviewScreen() {
  const showStatus = useShowStatus();
  const { lightning } = useRuntime();
  const { haptics } = useServices();
  const requirePin = useRequirePin();
  const isOffline = useIsOffline();
  const { peer, amountSat, feeChoice } = useTransferDraft();
  const peerName = usePeerNames()(peer.nodeId);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const { feeRateSatVb } = feeChoice;
  const quoting = useTransferResult(
    useCallback(
      async () =>
        feeRateSatVb === null ? null : lightning.quoteTransfer({ peer, amountSat, feeRateSatVb }),
      [lightning, peer, amountSat, feeRateSatVb],
    ),
  );

  const transfer = useAction(async (quote) => {
    setIsConfirmed(false);
    if (!(await requirePin({ title: 'Transfer to spending' }))) return;
    setIsConfirmed(true);
    const { id: channelId } = await lightning.startTransfer(quote);
    haptics.playSuccess();
    showStatus({ channelId });
  });

  if (transfer.error) {
    const returnToReview = () => {
      setIsConfirmed(false);
      transfer.clearError();
    };
    return <TransferFailure error={transfer.error} onRetry={returnToReview} />;
  }
  if (isConfirmed) {
    return (
      <Screen leading="none">
        <StatusView
          isBusy
          title={`Asking ${peerName}`}
          message="Nothing leaves your wallet until it agrees."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Review"
      footer={
        <GlassButton
          label="Confirm with PIN"
          icon={Lock}
          isDisabled={!quoting.value || isOffline}
          onPress={() => transfer.run(quoting.value)}
        />
      }
    >
      <AmountDisplay label="Transfer" amountSat={amountSat} />
      <NodeStatusNotice />
      <FeePicker feeChoice={feeChoice} />
      <ErrorNotice error={quoting.error} />
      {quoting.lastValue && <TransferCosts quote={quoting.lastValue} peerName={peerName} />}
    </Screen>
  );
}

function TransferCosts({ quote, peerName }) {
  const router = useRouter();
  const { formatSats } = useFormat();
  const { formatFiat } = useFiat();
  const { feeSat, feeReserveSat, totalSat, channelReserveSat, closeFeeSat } = quote;
  return (
    <>
      <Section hasDividers>
        <DetailRow
          label="Peer"
          value={peerName}
          onPress={() => router.navigate('/transfer/peer')}
        />
        <DetailRow label="Network fee" value={`${formatSats(feeSat)} · ${formatFiat(feeSat)}`} />
        {feeReserveSat > 0 && <DetailRow label="Fee reserve" value={formatSats(feeReserveSat)} />}
        <DetailRow label="From Savings" value={formatSats(totalSat)} />
      </Section>
      <Notice
        accessible
        icon={CalendarClock}
        title={`Closing later costs about ${formatSats(closeFeeSat)}`}
        message={`Until then about ${formatSats(channelReserveSat + feeReserveSat)} stay yours as reserves, but can't be sent. Open Holdfast at least every ${getCheckIntervalDays()} days.`}
      />
    </>
  );
}
