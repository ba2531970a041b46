// A zone far from India exposes any use of the device's local time.
process.env.TZ = 'America/Los_Angeles';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/src/tests/native-mocks.js'],
    setupFilesAfterEnv: ['<rootDir>/src/tests/setup.ts'],
    // Reading a Response body depends on these three.
    fakeTimers: { doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
};
