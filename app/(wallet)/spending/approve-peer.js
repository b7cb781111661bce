export { ApprovePeerScreen as default } from '../../../src/components/spending/approve-peer-screen.js';
