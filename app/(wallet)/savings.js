export { SavingsScreen as default } from '../../src/components/home/savings-screen.js';
