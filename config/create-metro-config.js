const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a module on first use, which keeps unopened screens out of the launch. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
