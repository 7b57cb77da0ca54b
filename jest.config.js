const ES_MODULE_PACKAGES = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  'nanoid',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    moduleNameMapper: { '\\.ttf$': '<rootDir>/test/fontFile.js' },
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Only screens and native adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/native/**/*.test.ts']),
  ],
};
