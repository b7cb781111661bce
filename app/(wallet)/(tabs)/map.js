export { MapScreen as default } from '../../../src/components/map/map-screen.js';
