import { useRouter } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Coins from 'lucide-react-native/icons/coins';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsOffline } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { Chip } from '../common/chip.js';
import { Notice } from '../common/notice.js';
import { ProgressBar } from '../common/progress-bar.js';
import { Skeleton } from '../common/skeleton.js';
import { Text } from '../common/text.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { useOpenPayment } from '../send/use-open-payment.js';
import { IncompleteBalanceNotice } from '../server/incomplete-balance-notice.js';
import { usePairedDevice } from './use-hardware-records.js';

/** The top of a hardware wallet's page: its balance and what can be done with it. */
export function HardwareWalletSummary({ record, wallet }) {
  const router = useRouter();
  const openPayment = useOpenPayment();
  const isOffline = useIsOffline();
  const { balanceSat, scan, lastSyncedAtMs } = useStore(wallet.store);
  const params = { walletId: record.id };

  return (
    <View style={styles.summary}>
      <View style={styles.balance}>
        <StatusChip record={record} isOffline={isOffline} lastSyncedAtMs={lastSyncedAtMs} />
        {scan.status === 'complete' ? (
          <AmountDisplay label="Balance" amountSat={balanceSat} />
        ) : (
          <Skeleton width={220} height={72} radius={22} />
        )}
      </View>
      <View style={styles.actions}>
        <GlassIconButton
          icon={ArrowUpRight}
          label="Send"
          showsLabel
          isDisabled={isOffline}
          onPress={() => openPayment(params)}
        />
        <GlassIconButton
          icon={ArrowDownLeft}
          label="Receive"
          showsLabel
          onPress={() => router.navigate({ pathname: '/receive', params })}
        />
        <GlassIconButton
          icon={Coins}
          label="Coins"
          showsLabel
          onPress={() => router.navigate({ pathname: '/coins', params })}
        />
      </View>
      <ScanStatus scan={scan} onRetry={() => wallet.sync()} />
      <IncompleteBalanceNotice walletId={record.id} />
    </View>
  );
}

function StatusChip({ record, isOffline, lastSyncedAtMs }) {
  const { formatAge } = useFormat();
  const device = usePairedDevice(record.deviceId);
  if (isOffline) {
    const age = lastSyncedAtMs === null ? '' : ` · updated ${formatAge(lastSyncedAtMs)}`;
    return <Chip icon={WifiOff} label={`Offline${age}`} />;
  }
  const label = [record.hasPassphrase && 'Hidden wallet', device?.label]
    .filter(Boolean)
    .join(' · ');
  return <Chip icon={record.hasPassphrase ? EyeOff : KeyRound} label={label} />;
}

function ScanStatus({ scan, onRetry }) {
  if (scan.status === 'complete') return null;
  if (scan.status === 'failed') {
    return (
      <Notice
        icon={CircleAlert}
        color="destructive"
        title="Couldn’t load this wallet"
        message="Your bitcoin is safe. Tap to try again."
        onPress={onRetry}
      />
    );
  }
  return (
    <View style={styles.scan}>
      <ProgressBar label="Looking for your bitcoin" fraction={scan.progress} color="onchain" />
      <Text variant="caption" color="muted" isCentered aria-hidden>
        Looking for your bitcoin
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 20, paddingTop: 8, paddingBottom: 8 },
  balance: { alignItems: 'center', gap: 8 },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: 32 },
  scan: { gap: 8 },
});
