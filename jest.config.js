const ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'markdown-it',
  'get-east-asian-width',
];

// These parts of them are CommonJS already, and compiling them would only slow a first run.
const COMPILED = ['/@react-native/babel-preset/', '/ReactFabric-dev.js', '/markdown-it/'];

const onPlatform = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [testMatch],
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`, ...COMPILED],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
});

// Screen tests. The acceptance checks run as both phones, and the rest as one.
export default {
  projects: [onPlatform('ios', '**/*.test.tsx'), onPlatform('android', '**/test/acceptance/*.test.tsx')],
  testTimeout: 90_000,
  // A test waits for half of its time, so even two cores keep three busy. Jest would give them one worker.
  maxWorkers: 3,
};
