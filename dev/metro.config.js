const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = rootConfig.resolver.blockList;
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
