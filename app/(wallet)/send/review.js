export { ReviewScreen as default } from '../../../src/components/send/review-screen.js';
