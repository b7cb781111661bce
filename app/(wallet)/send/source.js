export { SourceScreen as default } from '../../../src/components/send/source-screen.js';
