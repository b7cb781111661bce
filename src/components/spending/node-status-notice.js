import Loader from 'lucide-react-native/icons/loader';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { ProgressBar } from '../common/progress-bar.js';
import { GlassButton } from '../glass/glass-button.js';
import { useSpending } from './use-spending.js';

/** Why Spending cannot be used right now. It renders nothing once the node is ready and online. */
export function NodeStatusNotice() {
  const isOffline = useIsOffline();
  const status = useSpending((state) => state.status);
  const isChainSynced = useSpending((state) => state.isChainSynced);
  const unavailableError = useSpending((state) => state.unavailableError);
  const catchingUpText = useErrorText({ code: 'CHAIN_NOT_SYNCED' });

  if (unavailableError) return <ErrorNotice error={unavailableError} />;
  if (isOffline) {
    return <Notice icon={WifiOff} title="Offline" message="Spending needs a connection." />;
  }
  if (status === 'starting') {
    return <Notice icon={Loader} title="Getting ready" message="Starting your Lightning node." />;
  }
  return isChainSynced ? null : <Notice icon={Loader} {...catchingUpText} />;
}

export function RestartButton() {
  const restart = useAction(useRuntime().lightning.restartNode);
  return <GlassButton label="Try again" isBusy={restart.isPending} onPress={() => restart.run()} />;
}

export function RoutingNotice() {
  const routing = useSpending((state) => state.routing);
  if (routing.status !== 'syncing') return null;
  return (
    <Notice icon={Loader} title="Learning routes" message="Some payments wait until this is done.">
      <View style={styles.progress}>
        <ProgressBar label="Learning routes" color="lightning" fraction={routing.progress} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: 8, paddingBottom: 2 },
});
