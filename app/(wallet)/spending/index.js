export { SpendingScreen as default } from '../../../src/components/spending/spending-screen.js';
