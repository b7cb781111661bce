export { NodeScreen as default } from '../../../src/components/spending/node-screen.js';
