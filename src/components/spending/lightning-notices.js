import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useStore } from 'zustand';

import { parseIpv4Address } from '../../core/lightning/node-uri.js';
import { useRuntime } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { isInProgress, needsConsent } from '../recovery/recovery-status.js';
import { useSpending } from './use-spending.js';

/** What Home says about Spending. It renders nothing while all is well. */
export function LightningNotices() {
  const isPostponed = useSpending(({ recovery }) => recovery.isPostponed);
  return (
    <>
      <StoppedNotice />
      <StalledServerNotice />
      <RecoveryNotice asksForConsent={!isPostponed} />
      <BackupFileNotice />
    </>
  );
}

function StoppedNotice() {
  const router = useRouter();
  const errorText = useErrorText(useSpending((state) => state.unavailableError));
  const hasChannels = useSpending(({ channels }) => channels.length > 0);
  if (!errorText || !hasChannels) return null;
  return (
    <Notice
      icon={CircleAlert}
      color="destructive"
      title={errorText.title}
      message="See what to do"
      onPress={() => router.navigate('/spending')}
    />
  );
}

/** The server still answers, so nothing else on Home shows that no channel is being watched. */
function StalledServerNotice() {
  const router = useRouter();
  const isShown = useSpending(
    ({ isServerStalled, channels }) => isServerStalled && channels.length > 0,
  );
  if (!isShown) return null;
  return (
    <Notice
      icon={CircleAlert}
      color="destructive"
      title="Spending isn’t being guarded"
      message="Your server has no recent blocks. Change it, or check your phone’s date."
      onPress={() => router.navigate('/settings/server')}
    />
  );
}

export function RecoveryNotice({ asksForConsent = true }) {
  const router = useRouter();
  const { channels } = useSpending((state) => state.recovery);
  const props = { icon: LifeBuoy, color: 'lightning', onPress: () => router.navigate('/recovery') };
  if (asksForConsent && channels.some(needsConsent)) {
    return <Notice {...props} title="Recover your Spending" message="An earlier channel is open" />;
  }
  if (channels.some(isInProgress)) {
    return <Notice {...props} title="Recovering Spending" message="Funds arrive in Savings" />;
  }
  return null;
}

/** Asks for an export while a channel exists that the 12 words alone would not find or reach. */
export function BackupFileNotice() {
  const router = useRouter();
  const lastExportedAtMs = useStore(useRuntime().backup.store, (state) => state.lastExportedAtMs);
  const isNeeded = useSpending(({ channels }) =>
    channels.some(
      ({ state, isOutbound, peer, createdAtMs }) =>
        state !== 'closing' &&
        createdAtMs > (lastExportedAtMs ?? 0) &&
        (!isOutbound || !parseIpv4Address(peer?.host ?? '')),
    ),
  );
  if (!isNeeded) return null;
  return (
    <Notice
      icon={FileUp}
      color="lightning"
      title="Save a new backup file"
      message="It covers your new channel"
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
