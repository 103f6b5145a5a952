const { getDefaultConfig } = require('expo/metro-config');

/** Inline requires evaluate a module on first use, which keeps unopened screens out of the launch. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // An export inlines the EXPO_PUBLIC_ variables, so a changed value must miss the cache.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  );
  return config;
}

module.exports = { createMetroConfig };
