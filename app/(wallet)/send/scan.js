export { ScanStep as default } from '../../../src/components/send/scan-step.js';
