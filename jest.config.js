const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!uuid|fast-png|iobuffer|expo/virtual)'],
      moduleNameMapper,
    },
  ],
};
