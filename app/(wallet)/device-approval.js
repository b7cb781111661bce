export { DeviceApprovalScreen as default } from '../../src/components/hardware/device-approval-screen.js';
