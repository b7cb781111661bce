import { useRouter } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';

import { useFormat } from '../../providers/format.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { DeviceStatus } from './device-status.js';
import { PairButton } from './pair-button.js';
import { useHardwareWallets, usePairedDevices } from './use-hardware-records.js';

export function DevicesScreen() {
  const router = useRouter();
  const { formatCount } = useFormat();
  const devices = usePairedDevices();
  const wallets = useHardwareWallets();
  const countWallets = (id) => wallets.filter(({ deviceId }) => deviceId === id).length;

  return (
    <Screen title="Paired devices" footer={<PairButton />}>
      {devices.length === 0 ? (
        <DeviceStatus
          title="No device yet"
          message="Pair a Ledger to keep larger savings on keys that never touch this phone."
          displayText={'Bitcoin\nis ready'}
        />
      ) : (
        <Section hasDividers>
          {devices.map(({ id, label, model }) => (
            <ListRow
              key={id}
              leading={<IconBadge icon={Bluetooth} />}
              title={label}
              subtitle={`${model} · ${formatCount(countWallets(id), 'wallet')}`}
              onPress={() =>
                router.navigate({ pathname: '/settings/devices/device', params: { deviceId: id } })
              }
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
