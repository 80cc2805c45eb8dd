const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET_NAME = 'module:@react-native/babel-preset';
const PRESET_OPTIONS = {
  // Without the version, Babel assumes 7.0 and copies every newer helper into each module.
  enableBabelRuntime: runtimeVersion,
  // Keeps class syntax, which Hermes compiles itself. Later releases of the preset default to this profile.
  unstable_transformProfile: 'hermes-stable',
};

module.exports = {
  assumptions: { ignoreFunctionLength: true, objectRestNoSymbols: true },
  // Metro converts the ES modules, except under Jest.
  presets: [[PRESET_NAME, { ...PRESET_OPTIONS, disableImportExportTransform: true }]],
  env: {
    test: { presets: [[PRESET_NAME, PRESET_OPTIONS]], plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
