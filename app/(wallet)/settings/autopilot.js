export { AutopilotScreen as default } from '../../../src/components/settings/autopilot-screen.js';
