export { ActivitySearchScreen as default } from '../../../src/components/activity/activity-search-screen.js';
