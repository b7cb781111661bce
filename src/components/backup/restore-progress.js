import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline, useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { useActivities, useBalances } from '../../providers/wallet-data.js';
import { Notice } from '../common/notice.js';
import { ProgressBar } from '../common/progress-bar.js';
import { useHotWalletRecord } from './use-hot-wallet-record.js';

/** Home's account of a restore: scanning, failed, or finished with nothing found. */
export function RestoreProgress() {
  const router = useRouter();
  const { hotWallet, refresh } = useRuntime();
  const { formatNumber } = useFormat();
  const record = useHotWalletRecord();
  const scan = useStore(hotWallet.store, (state) => state.scan);
  const isEmpty = useActivities(HOT_WALLET_ID).length === 0;
  const isEveryAddressRead = useStore(
    hotWallet.store,
    (state) => state.unreadableAddressCount === 0,
  );
  const { lightningBalanceSat } = useBalances();
  const isOffline = useIsOffline();
  const retry = useAction(refresh);

  if (record?.origin !== 'restored') return null;
  if (scan.status === 'complete') {
    if (!isEmpty || lightningBalanceSat > 0 || !isEveryAddressRead) return null;
    return (
      <Notice
        icon={Search}
        title="No bitcoin found"
        message={
          record.hasPassphrase
            ? 'Expected some? Check your passphrase: any typo opens a different, empty wallet.'
            : 'Expected some? Check whether this wallet has a passphrase, or search further.'
        }
        onPress={() => router.navigate('/settings/search-further')}
      />
    );
  }
  const hasStopped = scan.status === 'failed' || (scan.status === 'idle' && isOffline);
  if (hasStopped && !retry.isPending) {
    return (
      <Notice
        icon={CircleAlert}
        color="destructive"
        title="The restore is not finished"
        message="Not every address was checked, so there may be more. Tap to try again."
        onPress={retry.run}
      />
    );
  }
  return (
    <Notice
      icon={Search}
      color="onchain"
      title="Looking for your bitcoin"
      message={`${formatNumber(scan.checkedAddressCount)} addresses checked so far`}
    >
      <View style={styles.progress}>
        <ProgressBar label="Restore progress" fraction={scan.progress} color="onchain" />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { paddingTop: 8, paddingBottom: 2 },
});
