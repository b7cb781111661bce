export { DeviceScreen as default } from '../../../../src/components/hardware/device-screen.js';
