const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// `wasm` is SQLite on the web. `catalogue` keeps the activities out of the script bundle.
config.resolver.assetExts.push('wasm', 'catalogue');

module.exports = config;
