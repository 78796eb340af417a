const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const releaseConfig = require('../metro.config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.watchFolders = [repositoryRoot];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
