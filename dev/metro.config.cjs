const config = require('../app/metro.base.js')(__dirname);

// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
