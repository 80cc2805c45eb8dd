const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    babelTransformerPath: require.resolve('./scripts/metroTransformer'),
    getTransformOptions: async () => ({
      // Each import but React's is evaluated at its first use. Babel's conversion would exempt the default imports.
      transform: {
        experimentalImportSupport: true,
        inlineRequires: true,
        nonInlinedRequires: ['react', 'react/jsx-runtime'],
      },
    }),
  },
});
