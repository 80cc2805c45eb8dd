const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's own cache key omits the Babel configuration.
  cacheVersion: JSON.stringify(require('./babel.config')),
  transformer: {
    getTransformOptions: async () => ({
      // Each import but React's is evaluated at its first use. Babel's conversion would exempt the default imports.
      transform: {
        experimentalImportSupport: true,
        inlineRequires: true,
        nonInlinedRequires: ['react', 'react/jsx-runtime'],
      },
    }),
  },
  resolver: {
    // Without `module`, Victory, d3 and Redux Toolkit are each bundled twice: as ES modules and as CommonJS.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
    unstable_conditionNames: ['react-native', 'module'],
  },
});
