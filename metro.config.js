const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const UNWATCHED_DIRECTORIES = [
  'build',
  'dev/.data',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory);
  const escapedPath = absolutePath.replace(/[^\w/]/g, '\\$&');
  return new RegExp(`^${escapedPath}[\\\\/]`);
}

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
].flat();

// A module is evaluated on first use, so launch does not pay for every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
