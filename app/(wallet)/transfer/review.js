export { ReviewScreen as default } from '../../../src/components/transfer/review-screen.js';
