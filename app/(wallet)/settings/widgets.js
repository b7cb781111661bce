export { WidgetsScreen as default } from '../../../src/components/widgets/widgets-screen.js';
