const { getDefaultConfig } = require('expo/metro-config');

const mobileConfig = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts = mobileConfig.resolver.sourceExts;
config.transformer.getTransformOptions = mobileConfig.transformer.getTransformOptions;

// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
