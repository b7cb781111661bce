export { EditRequestScreen as default } from '../../../src/components/receive/edit-request-screen.js';
