function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/__tests__/{screens,adapters}/*.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config'),
          caller: {name: 'metro', bundler: 'metro', platform},
        },
      ],
    },
    setupFiles: ['<rootDir>/__tests__/support/jestSetup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The preset selects the browser build, which cannot open a socket.
      '^axios$': require.resolve('axios'),
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/jestGlobalSetup.js',
  globalTeardown: '<rootDir>/__tests__/support/jestGlobalTeardown.js',
  // The first test of a run compiles every route.
  testTimeout: 240_000,
};
