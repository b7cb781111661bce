export { LaunchScreen as default } from '../src/components/navigation/launch-screens.js';
