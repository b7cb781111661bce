import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { restoreWithBackup } from '../../core/backup/restore-with-backup.js';
import { HOT_WALLET_ID } from '../../core/constants.js';
import { useApplication } from '../../providers/application.js';
import { BackupFileOption } from './backup-file-option.js';
import { MnemonicForm } from './mnemonic-form.js';
import { ServerOption } from './server-option.js';
import { MNEMONIC_ENTRY_STEPS } from './stored-wallet-screen.js';

/** A restore changes `onboardingStep`, and the layout then moves on to Set PIN. */
export function RestoreScreen() {
  const application = useApplication();
  const [backupFile, setBackupFile] = useState(null);
  // A wallet that is already stored keeps its server, which takes the PIN to change.
  const { onboardingStep } = application.security.store.getState();
  const hasStoredSettings = MNEMONIC_ENTRY_STEPS.includes(onboardingStep);

  function restoreWallet(secret) {
    if (backupFile === null) return application.security.restoreWallet(secret);
    return restoreWithBackup({ application, secret, bytes: backupFile.bytes });
  }

  return (
    <MnemonicForm
      title={'Enter your 12\u00a0words'}
      submitLabel="Restore"
      hasPassphrase={application.registry.getWallet(HOT_WALLET_ID)?.hasPassphrase}
      onSubmit={restoreWallet}
    >
      <View style={styles.options}>
        <BackupFileOption file={backupFile} onChange={setBackupFile} />
        {!hasStoredSettings && <ServerOption />}
      </View>
    </MnemonicForm>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
