const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { addPdfEndpoint } = require('./pdfEndpoint');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = addPdfEndpoint;

module.exports = config;
