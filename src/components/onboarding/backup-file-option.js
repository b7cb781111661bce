import FileCheck from 'lucide-react-native/icons/file-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { pickBackupFile } from '../../core/backup/backup-file.js';
import { useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { ListRow } from '../common/list-row.js';
import { ErrorNotice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';

/** Picks the backup file that a restore imports. `file` is `{ name, bytes }` or null. */
export function BackupFileOption({ file, onChange }) {
  const { files } = useServices();
  const picking = useAction(async () => onChange(await pickBackupFile(files)));

  if (file === null) {
    return (
      <View style={picking.error && styles.fullWidth}>
        <GlassButton
          variant="plain"
          icon={FilePlus}
          label="Add a backup file"
          isBusy={picking.isPending}
          onPress={picking.run}
        />
        <ErrorNotice error={picking.error} />
      </View>
    );
  }
  return (
    <GlassCard hasRows style={styles.fullWidth}>
      <ListRow
        icon={FileCheck}
        title="Backup file"
        subtitle={file.name}
        trailing={
          <GlassIconButton
            icon={X}
            label="Remove backup file"
            size={HEADER_BUTTON_SIZE}
            onPress={() => onChange(null)}
          />
        }
      />
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
});
