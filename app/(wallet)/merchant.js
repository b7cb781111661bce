export { MerchantSheet as default } from '../../src/components/map/merchant-sheet.js';
