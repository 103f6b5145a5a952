process.env.TZ ??= 'Europe/Paris';
// Without this, Expo replaces `fetch` with a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const dynamicImportPlugin = '@babel/plugin-transform-dynamic-import';

/** Packages that ship only ES modules. */
const SERVER_PACKAGES = [
  'openid-client',
  'oauth4webapi',
  'jose',
  'htmlparser2',
  'entities',
  'dom(handler|utils|elementtype|-serializer)',
  'encoding-sniffer',
  '@exodus',
  'feedsmith',
];

/** Packages whose React Native build is untranspiled. */
const APP_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  '@?expo.*',
  '@gorhom',
  '@shopify',
  '@?firebase',
];

const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/functions/dist/'];

function createIgnorePatterns(transpiledPackages) {
  return [`/node_modules/(?!(${transpiledPackages.join('|')})/)`];
}

function createTestMatch(directories) {
  return directories.map((name) => `<rootDir>/tests/${name}/**/*.test.ts?(x)`);
}

function createNodeProject(displayName, directories) {
  return {
    modulePathIgnorePatterns,
    displayName,
    testMatch: createTestMatch(directories),
    transformIgnorePatterns: createIgnorePatterns(SERVER_PACKAGES),
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['@babel/preset-typescript'],
          plugins: [
            '@babel/plugin-transform-export-namespace-from',
            '@babel/plugin-transform-modules-commonjs',
            dynamicImportPlugin,
          ],
        },
      ],
    },
  };
}

function createAppProject(displayName, platform, directories) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins: _watchPlugins, ...presetOptions } = preset;
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: [dynamicImportPlugin],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    ...presetOptions,
    modulePathIgnorePatterns,
    transformIgnorePatterns: createIgnorePatterns([...APP_PACKAGES, ...SERVER_PACKAGES]),
    displayName,
    testMatch: createTestMatch(directories),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-app.ts'],
  };
}

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    createNodeProject('node', ['unit', 'functions', 'rules']),
    createAppProject('app', 'ios', ['screens', 'device']),
    createAppProject('acceptance-ios', 'ios', ['acceptance']),
    createAppProject('acceptance-android', 'android', ['acceptance']),
    createNodeProject('browser', ['browser']),
    createNodeProject('reference', ['reference']),
  ],
};
