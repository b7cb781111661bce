import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { useHotWalletRecord } from '../backup/use-hot-wallet-record.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { SkeletonRows } from '../common/skeleton.js';
import { GlassButton } from '../glass/glass-button.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { NodeStatusNotice } from '../spending/node-status-notice.js';
import { useCloseFlow } from '../spending/use-close-flow.js';
import { useSpending } from '../spending/use-spending.js';
import { OtherPhoneWarning } from './other-phone-warning.js';
import { LostChannelList, PeerSourceList } from './recovery-lists.js';
import { isInProgress, needsConsent } from './recovery-status.js';

const UNSEEN_CHANNEL_MESSAGE =
  'A channel that a peer opened to you may still hold funds. Your 12 words can’t show it, so ask that peer below.';

const HEADINGS = {
  searching: {
    title: 'Looking for channels',
    message: 'Holdfast is reading your Savings history. No peer is contacted.',
  },
  consent: {
    title: 'Recover your Spending',
    message:
      'A channel can’t move to a new phone. Holdfast asks its peer to close it, then moves your balance to Savings, less network fees.',
  },
  progress: {
    title: 'Recovering',
    message:
      'This takes from minutes to days, depending on the peer. It continues whenever Holdfast is open.',
  },
  closed: { title: 'These channels are closed', message: UNSEEN_CHANNEL_MESSAGE },
  empty: { title: 'No channels found yet', message: UNSEEN_CHANNEL_MESSAGE },
};

export function RecoveryScreen() {
  const { channels, errorCode } = useSpending((state) => state.recovery);
  const step = useRecoveryStep(channels);
  return (
    <Screen
      leading="close"
      footer={
        step === 'consent' ? (
          <ConsentActions channels={channels.filter(needsConsent)} />
        ) : (
          <CheckButton />
        )
      }
    >
      <Heading {...HEADINGS[step]} />
      <NodeStatusNotice />
      <ErrorNotice error={errorCode && { code: errorCode }} />
      {step === 'consent' && <OtherPhoneWarning />}
      {step === 'searching' && <SkeletonRows rowCount={1} />}
      <LostChannelList channels={channels} />
      <PeerSourceList />
    </Screen>
  );
}

function useRecoveryStep(channels) {
  const { hasSearched, isChecking } = useSpending((state) => state.recovery);
  const isRestored = useHotWalletRecord()?.origin === 'restored';
  if (channels.some(needsConsent)) return 'consent';
  if (channels.some(isInProgress)) return 'progress';
  if (isChecking || (isRestored && !hasSearched)) return 'searching';
  return channels.length > 0 ? 'closed' : 'empty';
}

function ConsentActions({ channels }) {
  const { lightning } = useRuntime();
  const requirePin = useRequirePin();
  const closeFlow = useCloseFlow();
  const isOffline = useIsOffline();
  const approval = useAction(async () => {
    if (!(await requirePin({ title: 'Close earlier channels' }))) return;
    await lightning.approveRecovery(channels.map(({ id }) => id));
  });
  const postponement = useAction(async () => {
    await lightning.postponeRecovery();
    closeFlow();
  });
  return (
    <>
      <ErrorNotice error={approval.error ?? postponement.error} />
      <GlassButton
        label="Close and recover"
        icon={Lock}
        isDisabled={isOffline}
        isBusy={approval.isPending}
        onPress={() => approval.run()}
      />
      <GlassButton label="Not now" variant="plain" onPress={() => postponement.run()} />
    </>
  );
}

function CheckButton() {
  const { chain, lightning } = useRuntime();
  const check = useAction(async () => {
    await chain.refresh();
    await lightning.checkRecovery();
  });
  return (
    <>
      <ErrorNotice error={check.error} />
      <GlassButton
        label="Check again"
        icon={RotateCw}
        variant="secondary"
        isBusy={check.isPending}
        onPress={() => check.run()}
      />
    </>
  );
}
