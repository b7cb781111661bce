export { CurrencyScreen as default } from '../../../src/components/settings/currency-screen.js';
