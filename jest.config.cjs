/** Packages that publish only ES modules, Flow or JSX, as name prefixes. */
const UNTRANSPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  'lucide-react-native',
  'react-native',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: ['<rootDir>/test/app/**/*.test.js'],
    transform: {
      '\\.svg$': '<rootDir>/test/support/svgTransform.cjs',
      '\\.mjs$': 'babel-jest',
    },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
