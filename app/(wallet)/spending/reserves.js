export { ReservesScreen as default } from '../../../src/components/spending/reserves-screen.js';
