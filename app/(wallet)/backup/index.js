export { BackupWordsScreen as default } from '../../../src/components/backup/backup-words-screen.js';
