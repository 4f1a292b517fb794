const OTHER_PLATFORM = { ios: 'android', android: 'ios' };

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/(src|dev|jest)/**/*.test.js?(x)'],
  testPathIgnorePatterns: [`\\.${OTHER_PLATFORM[platform]}\\.test\\.`],
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  setupFiles: ['<rootDir>/jest/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/jest/hooks.js'],
  fakeTimers: { enableGlobally: true },
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform } }] },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/jest/emptyModule.js',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@bugsnag|standard-navigation|nativewind))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
