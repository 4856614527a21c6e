// These packages, and those whose names start with them, ship code that Node cannot run as is.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@ptomasroos',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo',
  'immer',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a test file transforms React Native's lazily loaded components.
  testTimeout: 60000,
};
