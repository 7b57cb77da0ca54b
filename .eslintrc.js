const { readdirSync } = require('fs');
const path = require('path');

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

/** Dependencies point one way: app -> features -> services, shared -> theme. */
const layerZones = [
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
  { target: './src/features', from: './src/app' },
  {
    target: ['./src/services', './src/shared'],
    from: ['./src/app', './src/features'],
  },
  {
    target: './src/theme',
    from: ['./src/app', './src/features', './src/services', './src/shared'],
  },
  {
    target: ['./App.tsx', './src/app', './src/features', './src/shared'],
    from: './src/services/device/native',
    message: 'Only entry points import the native services.',
  },
];

const featureZones = featureNames.map(featureName => ({
  target: [
    './App.tsx',
    './src/app',
    ...featureNames
      .filter(otherName => otherName !== featureName)
      .map(otherName => `./src/features/${otherName}`),
  ],
  from: `./src/features/${featureName}`,
  except: ['./index.ts'],
  message: 'Import a feature through its index.ts.',
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: [
    'android',
    'build',
    'ios',
    'playwright-report',
    'server',
    'src/services/api/schema.ts',
  ],
  settings: { 'import/resolver': { typescript: true } },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'App.tsx'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.js'],
      excludedFiles: ['*.test.{ts,tsx}'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: [...layerZones, ...featureZones] },
        ],
        'no-restricted-globals': ['error', '__DEV__', 'document', 'window'],
        'react-native/no-color-literals': 'error',
      },
    },
    { files: ['dev/browser/**', 'e2e/**'], env: { browser: true } },
    { files: ['dev/**/*.js', 'e2e/**', 'test/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true } },
  ],
};
