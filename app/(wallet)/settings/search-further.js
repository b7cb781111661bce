export { SearchFurtherScreen as default } from '../../../src/components/backup/search-further-screen.js';
