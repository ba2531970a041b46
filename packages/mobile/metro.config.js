const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web's QR scanner loads its WebAssembly from our own export instead of a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
