import { useRouter } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Coins from 'lucide-react-native/icons/coins';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Radar from 'lucide-react-native/icons/radar';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Zap from 'lucide-react-native/icons/zap';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { ADDRESS_TYPE_TEXT } from '../../lib/address-type-text.js';
import { useApplication, useRuntime, useSettings } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Chip } from '../common/chip.js';
import { ListRow } from '../common/list-row.js';
import { Section } from '../common/section.js';
import { TabScreen } from '../common/tab-screen.js';
import { AUTOPILOT_SETTING_OPTIONS } from './autopilot-screen.js';

const CONNECTION_TEXT = { connecting: 'Connecting', online: 'Connected', offline: 'Offline' };

export function SettingsScreen() {
  const { formatNumber } = useFormat();
  const settings = useSettings((state) => state);
  const deviceCount = useStore(useApplication().registry.store, (state) => state.devices.length);
  const connectionStatus = useStore(useRuntime().chain.store, (state) => state.status);

  const autopilot = AUTOPILOT_SETTING_OPTIONS.find(
    (option) => option.value === settings.autopilotStrategy,
  );
  const quickPayText = settings.quickPayEnabled
    ? `${formatNumber(settings.quickPayDailyLimitSat)} a day`
    : 'Off';

  return (
    <TabScreen title="Settings">
      <Section title="Security">
        <BackupRow />
        <SettingRow page="pin" icon={Lock} title="PIN and unlock" />
        <SettingRow
          page="devices"
          icon={Bluetooth}
          title="Paired devices"
          value={deviceCount > 0 ? formatNumber(deviceCount) : undefined}
        />
      </Section>
      <Section title="Payments">
        <SettingRow page="quick-pay" icon={Zap} title="Quick pay" value={quickPayText} />
        <SettingRow
          page="wake-to-pay"
          icon={BellRing}
          title="Wake to pay"
          value={settings.wakeToPay ? 'On' : 'Off'}
        />
        <SettingRow page="autopilot" icon={Coins} title="Autopilot" value={autopilot.title} />
        <SettingRow
          page="address-type"
          icon={Hash}
          title="Address type"
          value={ADDRESS_TYPE_TEXT[settings.addressType].title}
        />
      </Section>
      <Section title="General">
        <SettingRow
          page="currency"
          icon={CircleDollarSign}
          title="Currency"
          value={settings.fiatCode}
        />
        <SettingRow
          page="server"
          icon={Server}
          title="Server"
          value={CONNECTION_TEXT[connectionStatus]}
        />
        <SettingRow page="widgets" icon={LayoutGrid} title="Widgets" />
        <SettingRow page="about" icon={Info} title="About" />
      </Section>
      <Section title="Wallet">
        <SettingRow page="search-further" icon={Radar} title="Search further" />
        <SettingRow page="wipe" icon={Trash} title="Wipe wallet" color="destructive" />
      </Section>
    </TabScreen>
  );
}

function SettingRow({ page, ...props }) {
  const router = useRouter();
  return <ListRow onPress={() => router.navigate(`/settings/${page}`)} {...props} />;
}

function BackupRow() {
  const isBackedUp = useStore(useApplication().registry.store, ({ wallets }) =>
    wallets.some((wallet) => wallet.id === HOT_WALLET_ID && wallet.backedUp),
  );
  const status = getBackupStatus(isBackedUp, useStore(useRuntime().backup.store));
  return (
    <SettingRow
      page="backup"
      icon={ShieldCheck}
      title="Backup"
      aria-label={`Backup, ${status.label}`}
      trailing={<Chip {...status} />}
    />
  );
}

function getBackupStatus(isBackedUp, { isOutOfDate, lastExportedAtMs }) {
  if (!isBackedUp) return { label: 'Not done', color: 'destructive' };
  if (!isOutOfDate) return { label: 'Done', color: 'incoming' };
  const label = lastExportedAtMs === null ? 'No file yet' : 'File out of date';
  return { label, color: 'foreground' };
}
