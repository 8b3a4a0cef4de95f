const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

// Every way to run or build the app loads this file, including Xcode's and Gradle's bundling steps.
tsx.require('./scripts/buildPdfViewer.ts', module.filename).buildPdfViewer();
tsx.require('./scripts/tesseractFiles.ts', module.filename).copyTesseractFiles();

const config = getDefaultConfig(__dirname);

// The browser build of expo-sqlite imports its WebAssembly module as an asset.
config.resolver.assetExts.push('wasm');

// Evaluates a module on first use instead of at start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
