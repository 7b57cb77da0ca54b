const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('path');

/** Large directories without app code, which Metro would otherwise crawl and watch. */
const IGNORED_DIRECTORIES = ['server', 'build', 'ios/Pods', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
});
