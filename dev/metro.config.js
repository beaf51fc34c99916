const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../metro.config');

// Used only for the preview's production build, whose project root is this directory.
const config = getDefaultConfig(__dirname);

config.watchFolders = [appConfig.projectRoot];
config.resolver.assetExts = appConfig.resolver.assetExts;
config.resolver.blockList = appConfig.resolver.blockList;
config.transformer.getTransformOptions =
  appConfig.transformer.getTransformOptions;

module.exports = config;
