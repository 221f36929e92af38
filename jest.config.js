/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = ['rbush', 'quickselect', 'uuid', '@exodus/bytes'];
const NATIVE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  'llama.rn',
  'reanimated-color-picker',
];

/** Without these, each project would index all of node_modules at the start. */
const ROOTS = ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'];
const IGNORED_PATHS = ['/node_modules/', '<rootDir>/test/e2e/', '<rootDir>/test/conformance/'];

/** These render the whole app and test no platform difference, so they run under one preset. */
const PLATFORM_NEUTRAL_TESTS = [
  'src/components/browse/navigationPanels.test.tsx',
  'src/components/inspector/InspectorPanel.test.tsx',
  'test/acceptance/inputs.test.tsx',
];

/** Reading a global from Jest's sandbox is slow, so each module receives these as parameters. */
const INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'Infinity',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Set',
  'String',
  'Symbol',
];

function createTransform(options) {
  return { '\\.[jt]sx?$': ['<rootDir>/test/support/transformer.js', options] };
}

function createTransformIgnorePatterns(packages) {
  return [`/node_modules/(?!(${packages.join('|')}))`];
}

/** Plain TypeScript, in `*.test.ts`. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ROOTS,
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: IGNORED_PATHS,
  setupFilesAfterEnv: ['<rootDir>/test/support/tableEquality.ts'],
  transform: createTransform({}),
  transformIgnorePatterns: createTransformIgnorePatterns(ESM_PACKAGES),
  sandboxInjectedGlobals: INJECTED_GLOBALS,
};

/** Rendered components, in `*.test.tsx`. */
function createNativeProject(platform, skippedPaths = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: '<rootDir>/test/support/nativeResolver.js',
    roots: ROOTS,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [...IGNORED_PATHS, ...skippedPaths],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/setUpNative.ts',
      '<rootDir>/test/support/tableEquality.ts',
    ],
    // Metro bundles the sources of these packages, from which Babel extracts their worklets.
    moduleNameMapper: {
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^reanimated-color-picker$': 'reanimated-color-picker/lib/src',
    },
    transform: createTransform({ platform }),
    transformIgnorePatterns: createTransformIgnorePatterns([...ESM_PACKAGES, ...NATIVE_PACKAGES]),
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core free, which on 2 cores means a single worker.
  maxWorkers: '100%',
  projects: [
    nodeProject,
    createNativeProject('ios'),
    createNativeProject('android', PLATFORM_NEUTRAL_TESTS),
  ],
};
