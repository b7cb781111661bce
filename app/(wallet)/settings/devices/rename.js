export { RenameScreen as default } from '../../../../src/components/hardware/rename-screen.js';
