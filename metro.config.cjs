const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapeRegExp = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// build/ holds thousands of generated files that no bundle imports.
const buildDirectoryPattern = new RegExp(`^${escapeRegExp(path.join(__dirname, 'build', path.sep))}`);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [buildDirectoryPattern] },
});
