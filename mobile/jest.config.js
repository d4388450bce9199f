const { availableParallelism } = require('node:os');

const babelFor = (caller) => [
  'babel-jest',
  {
    caller: { name: 'metro', bundler: 'metro', ...caller },
    plugins: [require.resolve('./test/import-as-require')],
  },
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  // These drive the real server, and run under Vitest.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/simulation/'],
  setupFiles: ['<rootDir>/test/native-modules.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/fail-on-console.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Jest has no XMLHttpRequest, so requests go through Node's HTTP.
    '^axios$': require.resolve('axios'),
  },
  transform: {
    // The app is compiled as its builds are. Tests are not, since that breaks `jest.mock` factories.
    '^(?!.*(/node_modules/|/mobile/test/|\\.test\\.)).*\\.tsx?$': babelFor({
      platform,
      supportsReactCompiler: true,
    }),
    '\\.[jt]sx?$': babelFor({ platform }),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@rnmapbox|@sentry))',
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 60_000,
  // Two cores would get one worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
};
