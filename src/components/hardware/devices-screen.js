import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../providers/format.js';
import { Icon } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { PressTarget } from '../common/press-target.js';
import { Screen } from '../common/screen.js';
import { GlassCard } from '../glass/glass-card.js';
import { DeviceIllustration } from './device-illustration.js';
import { DeviceStatus } from './device-status.js';
import { PairButton } from './pair-button.js';
import { useHardwareWallets, usePairedDevices } from './use-hardware-records.js';

export function DevicesScreen() {
  const devices = usePairedDevices();
  return (
    <Screen title="Paired devices" footer={<PairButton />}>
      {devices.length === 0 ? (
        <DeviceStatus
          title="No device yet"
          message="Pair a Ledger to keep larger savings on keys that never touch this phone."
        />
      ) : (
        devices.map((device) => <DeviceCard key={device.id} device={device} />)
      )}
    </Screen>
  );
}

function DeviceCard({ device: { id, label, model } }) {
  const router = useRouter();
  const { formatCount } = useFormat();
  const walletCount = useHardwareWallets().filter(({ deviceId }) => deviceId === id).length;
  const subtitle = `${model} · ${formatCount(walletCount, 'wallet')}`;
  return (
    <PressTarget
      aria-label={`${label}, ${subtitle}`}
      pressedScale={0.98}
      onPress={() =>
        router.navigate({ pathname: '/settings/devices/device', params: { deviceId: id } })
      }
    >
      <GlassCard style={styles.card}>
        <DeviceIllustration displayText={model} isCompact />
        <ListRow
          title={label}
          subtitle={subtitle}
          trailing={<Icon icon={ChevronRight} size={20} color="muted" />}
        />
      </GlassCard>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
});
