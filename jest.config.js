/** Packages that ship code which jest cannot run as it is. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

const createAppProject = (platform, directory) => ({
  displayName: 'app',
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/__tests__/app/${directory}/*.test.{js,jsx}`],
  setupFilesAfterEnv: ['<rootDir>/__tests__/app/support/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
});

// The projects run as two commands: the server's native ES modules need a flag that breaks jest-expo.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createAppProject('ios', '**'),
    createAppProject('android', 'phone'),
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/{domain,server}/**/*.test.js'],
      transform: {},
    },
  ],
};
