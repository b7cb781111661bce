export { ActivityDetailScreen as default } from '../../../src/components/activity/activity-detail-screen.js';
