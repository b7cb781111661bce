export { ForceCloseScreen as default } from '../../../src/components/transfer/force-close-screen.js';
