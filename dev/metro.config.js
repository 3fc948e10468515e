const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this workspace, and Fast Refresh sees only watched directories.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
