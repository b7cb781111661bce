export { HomeScreen as default } from '../../../src/components/home/home-screen.js';
