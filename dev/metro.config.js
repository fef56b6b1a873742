const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.dirname(__dirname);

const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
// Terser's compress pass takes most of its time, and the preview is served from the same machine.
config.transformer.minifierConfig.compress = false;

module.exports = withNativeWind(config, {
  input: path.join(rootDirectory, 'src/theme/global.css'),
  configPath: path.join(rootDirectory, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
