const expoPreset = require('jest-expo/jest-preset');

/** Dependencies that ship only ES modules or untranspiled React Native source. */
const TRANSPILED_PACKAGES = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation|lucide-react-native)[^/]*',
  '@shopify/react-native-skia',
  '@lingui',
  '@messageformat',
  '@litertjs',
  '@ark',
  'arktype',
  'arkregex',
  'tinybase',
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'geojson-vt',
  '@rapideditor/country-coder',
  '@gorhom',
  'react-error-boundary',
];

/** Tests of code that runs in Node rather than on the phone. */
const NODE_TESTS = '{tools,server,bench,plugins,test/contract}/**/*.test.ts';

const sharedOptions = {
  roots: ['src', 'dev', 'test', 'tools', 'server', 'bench', 'plugins'].map(
    (name) => `<rootDir>/${name}`,
  ),
  modulePathIgnorePatterns: [
    '<rootDir>/dev/browser/public',
    '<rootDir>/dev/(browser|phone)/package.json',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/*.test.ts?(x)', `!**/${NODE_TESTS}`],
      // Metro uses this source too. The CommonJS build captures all of react-native in a worklet.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
      setupFiles: [
        '<rootDir>/test/support/loadCanvasKit.js',
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/react-native-skia/jestSetup.js',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: [`<rootDir>/${NODE_TESTS}`],
      transform: {
        '\\.(m?js|tsx?)$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
    },
  ],
};
