const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The pages of the bundled guide.
config.resolver.assetExts.push('md');

module.exports = config;
