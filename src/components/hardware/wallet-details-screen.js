import { useLocalSearchParams, useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import Unplug from 'lucide-react-native/icons/unplug';

import { ADDRESS_TYPE_TEXT } from '../../lib/address-type-text.js';
import { DetailRow } from '../common/detail-row.js';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { GlassCard } from '../glass/glass-card.js';
import { NotPairedScreen } from './not-paired-screen.js';
import { useHardwareWallet, usePairedDevice } from './use-hardware-records.js';

export function WalletDetailsScreen() {
  const router = useRouter();
  const { walletId } = useLocalSearchParams();
  const record = useHardwareWallet(walletId);
  const device = usePairedDevice(record?.deviceId);
  if (!record) return <NotPairedScreen />;

  const openRoute = (pathname) => router.navigate({ pathname, params: { walletId } });
  return (
    <Screen title="Wallet details">
      <GlassCard hasRows>
        <Section hasDividers>
          <DetailRow label="Name" value={record.name} />
          {device && <DetailRow label="Device" value={device.label} />}
          <DetailRow label="Passphrase" value={record.hasPassphrase ? 'On the device' : 'None'} />
          <DetailRow label="Address type" value={ADDRESS_TYPE_TEXT[record.addressType].title} />
          <DetailRow label="Account path" value={record.accounts[0].path} />
          <DetailRow label="Fingerprint" value={record.fingerprint} />
        </Section>
      </GlassCard>
      <Section>
        <ListRow
          icon={Pencil}
          title="Rename wallet"
          onPress={() => openRoute('/settings/devices/rename')}
        />
        <ListRow
          icon={Search}
          title="Search further"
          subtitle="If some bitcoin is missing"
          onPress={() => openRoute('/settings/search-further')}
        />
        <ListRow
          icon={Unplug}
          title="Forget wallet"
          color="destructive"
          onPress={() => openRoute('/settings/devices/forget')}
        />
      </Section>
    </Screen>
  );
}
