import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js'];
const PRODUCTION_FILES = ['index.js', 'app/**', 'src/**'];

const forbidImports = (message, ...group) => ({ group, message });
const forbidDirectories = (message, ...names) =>
  forbidImports(message, ...names.map((name) => `**/${name}/**`));

// Imports run app → components → providers → core. Only the entry points import native.
const NO_TOOLING = {
  regex: '^(\\.\\./|\\./)+(dev|test|bench|scripts)/',
  message: 'Production code must work with the tooling deleted.',
};
const NO_NODE = forbidImports('Node built-ins do not exist on a phone.', 'node:*');
const NO_NATIVE = { regex: '^\\..*/native/', message: 'Receive adapters through services.' };
const NO_ENGINE = { regex: '^\\..*/engine/', message: 'Reach the engine through messages.' };
const NO_ROUTES = { regex: '^\\..*/app/', message: 'Routes import components, never the reverse.' };
const NO_COMPONENTS = forbidDirectories('Components sit above this layer.', 'components');
const NO_PROVIDERS = forbidDirectories('Providers sit above this layer.', 'providers');
const NO_PLATFORM = {
  regex: '^(react|expo|@expo|@react-native|lucide|zustand$|\\..*/(lib|widgets/views)/)',
  message: 'This layer is platform-free.',
};
const NO_ICON_BARREL = {
  regex: '^lucide-react-native(/icons)?$',
  message: 'Import one icon per file: the barrel loads every icon at startup.',
};
const NO_WEAK_RANDOM = {
  group: ['expo-crypto'],
  importNames: ['getRandomBytes'],
  message: 'getRandomBytes falls back to Math.random in a development build.',
};

function restrictLayer(files, ...patterns) {
  const sharedPatterns = [NO_TOOLING, NO_NODE, NO_ICON_BARREL, NO_WEAK_RANDOM];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...sharedPatterns, ...patterns] }] },
  };
}

const MISSING_ON_HERMES = 'Hermes does not have this.';
const DOM_GLOBALS = ['window', 'document', 'localStorage', 'navigator'];

export default [
  { ignores: ['**/generated/', '**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: { ...globals.es2024, ...globals.node } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, which takes minutes; the bundle checks cover them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: [...TEST_FILES, 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: PRODUCTION_FILES,
    ignores: [...TEST_FILES, 'src/engine/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands stand-ins in.' },
        ...['Buffer', 'WebAssembly', 'FinalizationRegistry', ...DOM_GLOBALS].map((name) => ({
          name,
          message: MISSING_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Use randomBytes of @noble/hashes.' },
        { object: 'Object', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_ON_HERMES },
        { object: 'AbortSignal', property: 'timeout', message: MISSING_ON_HERMES },
        { object: 'AbortSignal', property: 'any', message: MISSING_ON_HERMES },
        { property: 'toSorted', message: MISSING_ON_HERMES },
        { property: 'throwIfAborted', message: MISSING_ON_HERMES },
      ],
    },
  },
  restrictLayer(['index.js']),
  restrictLayer(['app/**', 'src/root.js'], NO_NATIVE, NO_ENGINE),
  restrictLayer(['src/components/**', 'src/widgets/**'], NO_NATIVE, NO_ENGINE, NO_ROUTES),
  restrictLayer(['src/providers/**'], NO_NATIVE, NO_ENGINE, NO_ROUTES, NO_COMPONENTS),
  restrictLayer(['src/lib/**'], NO_NATIVE, NO_ENGINE, NO_ROUTES, NO_COMPONENTS, NO_PROVIDERS),
  restrictLayer(['src/native/**'], NO_ENGINE, NO_ROUTES, NO_COMPONENTS, NO_PROVIDERS),
  restrictLayer(['src/core/**'], NO_NATIVE, NO_ENGINE, NO_COMPONENTS, NO_PROVIDERS, NO_PLATFORM),
  restrictLayer(['src/engine/**'], NO_NATIVE, NO_COMPONENTS, NO_PROVIDERS, NO_PLATFORM),
];
