const alias = { '^@/(.*)$': '<rootDir>/src/$1' };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Plain Node, where `x.node.ts` stands in for `x.ts`.
      displayName: 'node',
      // Looking a global up through Jest's sandbox makes pixel loops twenty times slower.
      sandboxInjectedGlobals: ['Math'],
      roots: ['<rootDir>/src', '<rootDir>/training', '<rootDir>/bench'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
      modulePathIgnorePatterns: ['<rootDir>/training/\\.'],
      moduleFileExtensions: ['node.ts', 'ts', 'tsx', 'js', 'cjs', 'json', 'node'],
      moduleNameMapper: alias,
      transform: { '\\.(tsx?|mjs)$|@litertjs/.*\\.js$': '<rootDir>/scripts/jestTransform.js' },
      transformIgnorePatterns: ['/node_modules/(?!@litertjs/).*(?<!\\.mjs)$'],
    },
    {
      // The phone's own adapters, against fakes of the native modules.
      displayName: 'phone',
      preset: 'jest-expo/ios',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.phone.test.ts'],
      moduleNameMapper: alias,
    },
  ],
};
