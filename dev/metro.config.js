const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and assets are outside this Expo project.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('md');

module.exports = config;
