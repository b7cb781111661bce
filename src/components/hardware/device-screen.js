import { useLocalSearchParams, useRouter } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';

import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { DeviceIllustration } from './device-illustration.js';
import { HardwareWalletRow } from './hardware-wallet-row.js';
import { NotPairedScreen } from './not-paired-screen.js';
import { useHardwareWallets, usePairedDevice } from './use-hardware-records.js';

export function DeviceScreen() {
  const router = useRouter();
  const { deviceId } = useLocalSearchParams();
  const device = usePairedDevice(deviceId);
  const records = useHardwareWallets().filter((record) => record.deviceId === deviceId);
  if (!device) return <NotPairedScreen />;

  const openRoute = (pathname, params) => router.navigate({ pathname, params });
  return (
    <Screen title={device.label}>
      <DeviceIllustration displayText={device.model} isCompact />
      <Section title="Wallets" hasDividers>
        {records.map((record) => (
          <HardwareWalletRow
            key={record.id}
            record={record}
            onPress={() => openRoute('/hardware/[walletId]', { walletId: record.id })}
          />
        ))}
      </Section>
      <Section title="Add">
        <ListRow
          icon={EyeOff}
          title="Add a hidden wallet"
          onPress={() => openRoute('/pair', { deviceId, kind: 'hidden' })}
        />
        <ListRow
          icon={Hash}
          title="Add an address type"
          onPress={() => openRoute('/pair', { deviceId, kind: 'addressType' })}
        />
      </Section>
      <Section title="Device">
        <ListRow
          icon={Pencil}
          title="Rename device"
          onPress={() => openRoute('/settings/devices/rename', { deviceId })}
        />
        <ListRow
          icon={Bluetooth}
          title="Pair again"
          subtitle="For a new phone or a new device"
          onPress={() => openRoute('/pair')}
        />
        <ListRow
          icon={Unplug}
          title="Forget device"
          color="destructive"
          onPress={() => openRoute('/settings/devices/forget', { deviceId })}
        />
      </Section>
    </Screen>
  );
}
