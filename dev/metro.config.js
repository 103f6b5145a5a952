const path = require('node:path');
const { createMetroConfig } = require('../config/create-metro-config');

const config = createMetroConfig(__dirname);
config.watchFolders.push(...['src', 'assets'].map((name) => path.join(__dirname, '..', name)));
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
