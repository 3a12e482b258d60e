const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const release = require('../metro.config.js');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
config.watchFolders = [path.join(__dirname, '..')];
// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
