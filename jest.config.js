const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const [babel, babelOptions] = require(`${preset}/jest-preset`).transform[SCRIPTS];
  const plugins = [require.resolve('./test/native/support/requireContext.cjs')];
  return {
    preset,
    testMatch: ['**/*.native.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/(dev|backend|ios|android|\\.cache)/'],
    transform: { [SCRIPTS]: [babel, { ...babelOptions, plugins }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    // Jest has no XMLHttpRequest, so axios reaches the server through Node.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: ['./test/native/support/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: './test/native/support/startDemo.cjs',
  globalTeardown: './test/native/support/stopDemo.cjs',
  // The first test compiles the whole app.
  testTimeout: 300_000,
  // The app's runtime has no shutdown, and its query cache holds five-minute timers.
  forceExit: true,
};
