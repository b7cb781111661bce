export { BoostScreen as default } from '../../../src/components/boost/boost-screen.js';
