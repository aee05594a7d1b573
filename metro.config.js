const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('path');

const UNBUNDLED_DIRECTORIES = ['bench', 'out', 'server'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {blockList: UNBUNDLED_DIRECTORIES.map(createDirectoryPattern)},
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
