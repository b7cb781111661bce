export { ShopScreen as default } from '../../../src/components/shop/shop-screen.js';
