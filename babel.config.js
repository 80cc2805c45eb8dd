const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel assumes 7.0 and copies every newer helper into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
  env: {
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
