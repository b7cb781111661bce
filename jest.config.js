const TEST_DIRECTORIES = [
  'src/components',
  'src/lib',
  'src/native',
  'src/providers',
  'src/widgets',
  'test/acceptance',
];

// These packages ship ES modules or JSX, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@noble',
  '@scure',
  '@shopify/flash-list',
  '@rnmapbox',
  'micro-packed',
  '(.*/)?uint8array-tools',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: TEST_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    transform: {
      '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.js'],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  testTimeout: 120_000,
};
