export { ForgetScreen as default } from '../../../../src/components/hardware/forget-screen.js';
