export { ChannelScreen as default } from '../../../src/components/spending/channel-screen.js';
