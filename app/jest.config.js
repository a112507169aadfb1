const project = (os) => ({
  displayName: os,
  preset: `jest-expo/${os}`,
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  testEnvironment: './jest.environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['./src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: {
    // The source, so that its worklets are compiled.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|expo.*|@expo.*|@react-navigation|standard-navigation|victory-native|sonner-native|jotai.*|d3-.*|internmap|@legendapp|react-error-boundary|uuid|@exodus|htmlparser2|dom.*|entities)/)',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  // Most of a cold run is compiling React Native, which each further worker would do again.
  maxWorkers: 1,
  // This also keeps the tests in a worker, which Jest ends despite the query cache's timers.
  workerIdleMemoryLimit: '2GB',
  testTimeout: 600_000,
};
