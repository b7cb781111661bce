import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { getMaxClosingFeeSat } from '../../core/lightning/limits.js';
import { getCheckIntervalDays } from '../../core/lightning/reminders.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { CostSummary } from '../fees/cost-summary.js';
import { FeePicker } from '../fees/fee-picker.js';
import { useFeeQuotes } from '../fees/use-plan.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { ConfirmPlanButton } from '../send/confirm-plan-button.js';
import { useFormatWithFiat } from '../send/review-parts.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { usePeerNames } from '../spending/use-spending.js';
import { TransferFailure } from './transfer-failure.js';
import { useTransferDraft } from './transfer-layout.js';
import { useShowStatus } from './use-show-status.js';
import { useTransferResult } from './use-transfer-result.js';

export function ReviewScreen() {
  const navigation = useNavigation();
  const showStatus = useShowStatus();
  const { lightning } = useRuntime();
  const { haptics } = useServices();
  const requirePin = useRequirePin();
  const { peer, amountSat, feeChoice } = useTransferDraft();
  const peerName = usePeerNames()(peer.nodeId);
  const [isConfirmed, setIsConfirmed] = useState(false);

  const quoteAtRate = useCallback(
    (feeRateSatVb) => lightning.quoteTransfer({ peer, amountSat, feeRateSatVb }),
    [lightning, peer, amountSat],
  );
  const getFeeSat = useFeeQuotes(quoteAtRate, feeChoice);
  const { feeRateSatVb } = feeChoice;
  const quoting = useTransferResult(
    useCallback(
      async () => (feeRateSatVb === null ? null : quoteAtRate(feeRateSatVb)),
      [quoteAtRate, feeRateSatVb],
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

  // Leaving would hide a transfer that goes on, and invite a second one. RESET shows its status.
  usePreventRemove(isConfirmed && transfer.isPending, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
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
        <>
          {quoting.lastValue && <TransferCosts quote={quoting.lastValue} />}
          <ConfirmPlanButton
            walletId={HOT_WALLET_ID}
            plan={quoting.value}
            onConfirm={() => transfer.run(quoting.value)}
          />
        </>
      }
    >
      <AmountDisplay label="Transfer" amountSat={amountSat} />
      <NodeStatusNotice />
      <FeePicker feeChoice={feeChoice} getFeeSat={getFeeSat} />
      <ErrorNotice error={quoting.error} />
      {quoting.lastValue && <ChannelTerms quote={quoting.lastValue} peerName={peerName} />}
    </Screen>
  );
}

function TransferCosts({ quote: { feeSat, feeReserveSat, totalSat } }) {
  const { formatSats } = useFormat();
  const formatWithFiat = useFormatWithFiat();
  const reserveRows =
    feeReserveSat > 0 ? [{ label: 'Fee reserve', value: formatSats(feeReserveSat) }] : [];
  return (
    <CostSummary
      rows={[
        { label: 'Network fee', value: formatWithFiat(feeSat) },
        ...reserveRows,
        { label: 'From Savings', value: formatSats(totalSat) },
      ]}
    />
  );
}

function ChannelTerms({ quote: { channelReserveSat, feeReserveSat }, peerName }) {
  const router = useRouter();
  const { formatSats } = useFormat();
  const feeEstimate = useStore(useRuntime().chain.store, (state) => state.feeEstimate);
  return (
    <>
      <DetailRow label="Peer" value={peerName} onPress={() => router.navigate('/transfer/peer')} />
      <Notice
        accessible
        icon={CalendarClock}
        title={
          feeEstimate
            ? `At today’s fees, closing costs up to ${formatSats(getMaxClosingFeeSat(feeEstimate))}`
            : 'Closing costs another network fee'
        }
        message={`Until then about ${formatSats(channelReserveSat + feeReserveSat)} stay yours as reserves, but can’t be sent. Open Holdfast at least every ${getCheckIntervalDays()} days.`}
      />
    </>
  );
}
