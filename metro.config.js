const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Skia's engine for browsers is served with the app, never from someone else's host.
config.resolver.assetExts.push('wasm');

module.exports = config;
