const path = require('path');
const { DefinePlugin } = require('webpack');
const addresses = require('./addresses');

// Playwright sets these to run its own preview against its own server.
const apiUrl = process.env.E2E_API_URL ?? addresses.apiUrl;
const previewPort = process.env.E2E_PREVIEW_PORT ?? addresses.previewPort;

/** Packages that publish untranspiled source or need the worklets plugin. */
const UNTRANSPILED_PACKAGES =
  '@gorhom|react-native-(reanimated|worklets|gesture-handler|picker-select)';

module.exports = {
  mode: 'development',
  entry: path.join(__dirname, 'browser/index.tsx'),
  devtool: 'cheap-module-source-map',
  stats: 'errors-warnings',
  infrastructureLogging: { level: 'warn' },
  cache: {
    type: 'filesystem',
    buildDependencies: {
      config: [__filename, require.resolve('../babel.config.js')],
    },
  },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    extensions: ['.web.js', '.tsx', '.ts', '.js'],
  },
  module: {
    rules: [
      {
        test: /\.[jt]sx?$/,
        exclude: new RegExp(`node_modules/(?!${UNTRANSPILED_PACKAGES})`),
        loader: 'babel-loader',
        options: {
          presets: [
            [
              'module:@react-native/babel-preset',
              { disableImportExportTransform: true },
            ],
          ],
        },
      },
      { test: /\.js$/, resolve: { fullySpecified: false } },
      { test: /\.(png|ttf|wasm|woff2)$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new DefinePlugin({ __DEV__: true, API_URL: JSON.stringify(apiUrl) }),
  ],
  devServer: {
    host: 'localhost',
    port: previewPort,
    compress: false,
    static: [
      path.join(__dirname, 'browser/public'),
      { directory: path.join(__dirname, 'samples'), publicPath: '/samples' },
    ],
    client: { overlay: { warnings: false, runtimeErrors: false } },
  },
};
