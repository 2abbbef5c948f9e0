const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build ships the scanner's decoder as a file of its own, so that it never comes from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
