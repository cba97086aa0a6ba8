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
    setupFilesAfterEnv: ['<rootDir>/test/support/limitStackTraces.js'],
    // The preset's mocks would otherwise retain every rendered tree.
    clearMocks: true,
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
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
