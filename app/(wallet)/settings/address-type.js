export { AddressTypeScreen as default } from '../../../src/components/settings/address-type-screen.js';
