export { BackupSettingsScreen as default } from '../../../src/components/backup/backup-settings-screen.js';
