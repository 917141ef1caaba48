const { createMetroConfig } = require("../create-metro-config");

const config = createMetroConfig(__dirname);
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push("wasm");

module.exports = config;
