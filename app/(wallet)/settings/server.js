export { ServerScreen as default } from '../../../src/components/server/server-screen.js';
