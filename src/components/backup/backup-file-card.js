import Check from 'lucide-react-native/icons/check';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { pickBackupFile } from '../../core/backup/backup-file.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';
import { BackupStatusCard } from './backup-status-card.js';

export function BackupFileCard() {
  const { files, haptics } = useServices();
  const { backup } = useRuntime();
  const format = useFormat();
  const state = useStore(backup.store);
  const [importSummary, setImportSummary] = useState(null);

  const importing = useAction(async () => {
    setImportSummary(null);
    const file = await pickBackupFile(files);
    if (file === null) return;
    setImportSummary(describeImport(await backup.importBackup(file.bytes), format));
    haptics.playSuccess();
  });
  const exporting = useAction(async () => {
    setImportSummary(null);
    importing.clearError();
    await backup.exportBackup();
  });

  return (
    <BackupStatusCard
      icon={FileLock}
      title="Backup file"
      description="Notes, tags, settings, paired devices and Spending history. It holds no keys, and only your 12 words open it."
      {...describeStatus(state, format)}
    >
      <ErrorNotice error={importing.error ?? exporting.error} />
      {state.hasImportFailed && !importing.error && (
        <Notice message="The last import stopped part-way. Import the file again to finish." />
      )}
      {importSummary && (
        <Notice
          icon={Check}
          color="incoming"
          aria-live="polite"
          title="Backup imported"
          message={importSummary}
        />
      )}
      <View style={styles.actions}>
        <GlassButton
          variant={state.isOutOfDate ? 'primary' : 'secondary'}
          label="Export"
          isBusy={exporting.isPending}
          isDisabled={importing.isPending}
          onPress={exporting.run}
          style={styles.action}
        />
        <GlassButton
          variant="secondary"
          label="Import"
          isBusy={importing.isPending}
          isDisabled={exporting.isPending}
          onPress={importing.run}
          style={styles.action}
        />
      </View>
    </BackupStatusCard>
  );
}

function describeStatus({ isOutOfDate, lastExportedAtMs }, { formatDateTime }) {
  if (lastExportedAtMs === null) {
    return { status: 'Not exported yet', color: isOutOfDate ? 'onchain' : 'muted' };
  }
  const time = formatDateTime(lastExportedAtMs);
  return isOutOfDate
    ? { status: `Out of date · ${time}`, color: 'onchain' }
    : { status: `Up to date · ${time}`, color: 'incoming' };
}

function describeImport({ labels, wallets }, { formatCount }) {
  const counts = [formatCount(labels.length, 'label')];
  if (wallets.length > 0) counts.push(formatCount(wallets.length, 'hardware wallet'));
  return `It held ${counts.join(' and ')}. Everything on this phone was kept.`;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, minWidth: 110 },
});
