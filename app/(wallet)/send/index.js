export { RecipientScreen as default } from '../../../src/components/send/recipient-screen.js';
