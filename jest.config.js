// These ship as ES modules, Flow or TypeScript, which Metro would compile.
const COMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gluestack-ui',
  '@dr.pogodin',
  'iso-3166',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.native.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
});

export default {
  projects: [project('ios'), project('android')],
  globalSetup: './test/native/support/startSampleServer.js',
  globalTeardown: './test/native/support/stopSampleServer.js',
  maxWorkers: 2,
  testTimeout: 180_000,
};
