import { useRouter } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import KeyRound from 'lucide-react-native/icons/key-round';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MAX_TOTAL_CAPACITY_SAT, MIN_CHANNEL_SAT } from '../../core/lightning/limits.js';
import { getMinTransferSat } from '../../core/lightning/transfer-quote.js';
import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useHotWalletRecord } from '../backup/use-hot-wallet-record.js';
import { AmountEntry } from '../common/amount-entry.js';
import { Chip } from '../common/chip.js';
import { Screen } from '../common/screen.js';
import { ErrorState, StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { RestartButton } from '../spending/node-status-notice.js';
import { usePeerNames, useSpending } from '../spending/use-spending.js';
import { IneligibleCoinsNotice, SendToSegwitButton } from './ineligible-coins-notice.js';
import { TransferIntro } from './transfer-intro.js';
import { useTransferDraft } from './transfer-layout.js';

const TITLE = 'Transfer to spending';

/** The first step: what stands in the way, the introduction before a first channel, the amount. */
export function TransferScreen() {
  const obstacle = useObstacle();
  const hasChannel = useSpending(({ channels }) => channels.some(({ isOutbound }) => isOutbound));
  const [hasReadIntro, setHasReadIntro] = useState(false);

  if (obstacle) {
    return (
      <Screen title={TITLE} leading="close" footer={obstacle.action}>
        {obstacle.content}
      </Screen>
    );
  }
  if (!hasChannel && !hasReadIntro)
    return <TransferIntro onContinue={() => setHasReadIntro(true)} />;
  return <AmountStep />;
}

/** `{ content, action }` while no transfer can be made, otherwise null. */
function useObstacle() {
  const router = useRouter();
  const { formatSats } = useFormat();
  const { limits, limitsError } = useTransferDraft();
  const isBackedUp = useHotWalletRecord()?.backedUp;
  const isOffline = useIsOffline();
  const isScanning = useStore(
    useRuntime().hotWallet.store,
    ({ scan }) => scan.status !== 'complete',
  );
  const unavailableError = useSpending((state) => state.unavailableError);
  const describe = (icon, title, message, children) => (
    <StatusView icon={icon} color="lightning" title={title} message={message}>
      {children}
    </StatusView>
  );

  if (unavailableError) {
    return { content: <ErrorState error={unavailableError} />, action: <RestartButton /> };
  }
  if (!isBackedUp) {
    const message = 'Your 12 words are the only way to get Spending back if you lose this phone.';
    return {
      content: describe(KeyRound, 'Back up first', message),
      action: <GlassButton label="Back up now" onPress={() => router.navigate('/backup')} />,
    };
  }
  if (isOffline) return { content: describe(WifiOff, 'Offline', 'A transfer needs a connection.') };
  if (isScanning) {
    const message = 'You can transfer once Holdfast has found all your coins and channels.';
    return { content: <StatusView isBusy title="Still restoring" message={message} /> };
  }
  if (limitsError) return { content: <ErrorState error={limitsError} /> };
  if (!limits) return { content: <StatusView isBusy /> };
  if (limits.remainingCapacitySat < MIN_CHANNEL_SAT) {
    const message = `For safety, your channels can hold ${formatSats(MAX_TOTAL_CAPACITY_SAT)} in all. Move one to Savings to make room for another.`;
    return {
      content: describe(Gauge, 'Spending is at its limit', message),
      action: (
        <GlassButton label="Move to savings" onPress={() => router.replace('/move-to-savings')} />
      ),
    };
  }
  if (limits.maxSat < MIN_CHANNEL_SAT) {
    const message = `A transfer takes at least ${formatSats(MIN_CHANNEL_SAT + limits.feeReserveSat)} of confirmed coins, plus network fees.`;
    const notice = <IneligibleCoinsNotice limits={limits} />;
    return {
      content: describe(PiggyBank, 'Not enough in Savings', message, notice),
      action:
        limits.legacySat > 0 ? (
          <SendToSegwitButton />
        ) : (
          <GlassButton label="Receive bitcoin" onPress={() => router.replace('/receive')} />
        ),
    };
  }
  return null;
}

function AmountStep() {
  const router = useRouter();
  const { formatNumber, formatSats } = useFormat();
  const { limits, peer, setPeer, amountSat, setAmountSat, selectMax } = useTransferDraft();
  const peerName = usePeerNames()(peer.nodeId);
  const { maxSat, remainingCapacitySat } = limits;
  const minSat = getMinTransferSat(peer);
  const isTooLarge = amountSat > maxSat;
  const hasRange = minSat <= maxSat;

  function describeRange() {
    if (!hasRange) return `${peerName} takes ${formatSats(minSat)} or more. Choose another peer.`;
    if (!isTooLarge) return `From ${formatNumber(minSat)} to ${formatSats(maxSat)}`;
    return maxSat === remainingCapacitySat
      ? `For safety, Spending has room for ${formatSats(maxSat)}`
      : `After fees and reserves, you can transfer ${formatSats(maxSat)}`;
  }

  function openReview() {
    // The default peer depends on the fee rate, which Review can change.
    setPeer(peer);
    router.navigate('/transfer/review');
  }

  return (
    <Screen
      title={TITLE}
      leading="close"
      contentStyle={styles.content}
      footer={
        <GlassButton
          label="Review"
          isDisabled={amountSat < minSat || isTooLarge}
          onPress={openReview}
        />
      }
    >
      <AmountEntry amountSat={amountSat} onChange={setAmountSat}>
        <View style={styles.choices}>
          <Chip
            label={peerName}
            aria-label={`Peer, ${peerName}`}
            icon={Zap}
            iconColor="lightning"
            onPress={() => router.navigate('/transfer/peer')}
          />
          {hasRange && <Chip label="Min" onPress={() => setAmountSat(minSat)} />}
          {hasRange && <Chip label="Max" onPress={selectMax} />}
        </View>
        <Text
          variant="caption"
          color={isTooLarge || !hasRange ? 'destructive' : 'muted'}
          isCentered
        >
          {describeRange()}
        </Text>
        {(isTooLarge || !hasRange) && maxSat < remainingCapacitySat && (
          <IneligibleCoinsNotice limits={limits} />
        )}
      </AmountEntry>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 0 },
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
