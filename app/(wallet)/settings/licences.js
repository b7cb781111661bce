export { LicencesScreen as default } from '../../../src/components/settings/licences-screen.js';
