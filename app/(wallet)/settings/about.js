export { AboutScreen as default } from '../../../src/components/settings/about-screen.js';
