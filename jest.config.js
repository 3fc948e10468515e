const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULES = 'uuid|fast-png|iobuffer|fast-check|pure-rand';
const REACT_NATIVE_MODULES =
  '@?react-native(?!/babel-preset|-reanimated/plugin)|@?expo|standard-navigation|@shopify/flash-list|lucide-react-native';

function createComponentProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = transform['\\.[jt]sx?$'];
  // Metro sets this flag from `experiments.reactCompiler`; jest-expo does not.
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: `component:${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setUpLibraryMocks.js'],
    transform: {
      '^(?!.*/node_modules/).*\\.tsx?$': [babelJest, { ...options, caller }],
      '\\.mjs$': [babelJest, options],
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|${REACT_NATIVE_MODULES})`],
    moduleNameMapper,
  };
}

module.exports = {
  // The first test that renders the app also transforms React Native, which takes a cold cache long.
  testTimeout: 240_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.ts'],
      transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES}|expo/virtual)`],
      moduleNameMapper,
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
