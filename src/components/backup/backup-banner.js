import { useRouter } from 'expo-router';
import FileClock from 'lucide-react-native/icons/file-clock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useStore } from 'zustand';

import { useRuntime } from '../../providers/application.js';
import { Notice } from '../common/notice.js';
import { useHotWalletRecord } from './use-hot-wallet-record.js';

/** Home's reminder of the most urgent backup task, or nothing. */
export function BackupBanner() {
  const router = useRouter();
  const record = useHotWalletRecord();
  const { pendingSettings, hasImportFailed } = useStore(useRuntime().backup.store);

  if (record?.backedUp === false) {
    return (
      <Notice
        icon={ShieldAlert}
        color="onchain"
        title="Back up your wallet"
        message="Write down your 12 words"
        onPress={() => router.navigate('/backup')}
      />
    );
  }
  if (!hasImportFailed && pendingSettings === null) return null;
  return (
    <Notice
      icon={FileClock}
      color="onchain"
      title="Finish importing your backup"
      message={hasImportFailed ? 'The import stopped part-way' : 'Some settings need your PIN'}
      onPress={() => router.navigate('/settings/backup')}
    />
  );
}
