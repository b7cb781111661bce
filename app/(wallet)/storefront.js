export { StorefrontScreen as default } from '../../src/components/shop/storefront-screen.js';
