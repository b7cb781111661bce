export { SendLayout as default } from '../../../src/components/send/send-layout.js';
