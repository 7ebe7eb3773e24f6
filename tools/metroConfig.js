const { getDefaultConfig } = require('expo/metro-config');

/** The models and the pack's files are bundled as assets. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('tflite', 'bin');
  return config;
}

module.exports = { createMetroConfig };
