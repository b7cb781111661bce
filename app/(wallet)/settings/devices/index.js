export { DevicesScreen as default } from '../../../../src/components/hardware/devices-screen.js';
