const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The default watches only this workspace, so an edit to the app itself would not reload.
config.watchFolders = [path.dirname(__dirname)];

// Playwright writes here while the preview runs, and each write would trigger a refresh.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /[\\/]screenshots[\\/].*\.png$/,
  /[\\/]test-results[\\/]/,
];

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
