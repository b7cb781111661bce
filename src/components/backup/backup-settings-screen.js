import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { BackupFileCard } from './backup-file-card.js';
import { BackupStatusCard } from './backup-status-card.js';
import { PendingSettingsCard } from './pending-settings-card.js';
import { useHotWalletRecord } from './use-hot-wallet-record.js';

export function BackupSettingsScreen() {
  const router = useRouter();
  const { backedUp, hasPassphrase } = useHotWalletRecord() ?? {};
  const pendingSettings = useStore(useRuntime().backup.store, (state) => state.pendingSettings);
  return (
    <Screen title="Backup">
      {pendingSettings && <PendingSettingsCard pendingSettings={pendingSettings} />}
      <BackupStatusCard
        icon={backedUp ? ShieldCheck : ShieldAlert}
        color={backedUp ? 'incoming' : 'onchain'}
        title="12 words"
        status={backedUp ? 'Backed up' : 'Not backed up'}
        description={
          hasPassphrase
            ? 'With your passphrase, they bring your bitcoin back on any phone. The words alone are not enough.'
            : 'They bring your bitcoin back on any phone.'
        }
      >
        <GlassButton
          variant={backedUp ? 'secondary' : 'primary'}
          label={backedUp ? 'Show and check' : 'Back up now'}
          onPress={() => router.navigate('/backup')}
        />
      </BackupStatusCard>
      <BackupFileCard />
    </Screen>
  );
}
