import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_ONLY_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sbaiahmed1/react-native-biometrics',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-watch-connectivity',
  'react-native-webview',
  'react-native-zip-archive',
];

const TREE_SHAKEN_LIBRARIES = [
  '@reduxjs/toolkit',
  'axios',
  'fflate',
  'react-redux',
  'read-excel-file',
  'uuid',
  'valibot',
  'victory-native',
];

const LOCAL_TIME_SELECTORS = [
  'CallExpression > MemberExpression.callee[property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|set(FullYear|Month|Date|Hours|Minutes)|to(Locale)?(Date|Time)String)$/]',
  'NewExpression[callee.name="Date"][arguments.length!=1]',
  'CallExpression[callee.name=/^(moment|Date)$/]',
  'CallExpression[callee.property.name="local"]',
  'CallExpression[callee.object.name="moment"][callee.property.name="unix"]',
  'ImportDeclaration[source.value=/^date-fns/]',
];

/** Returns the config that limits the imports of `files` to the layers below them. */
function restrictImports(
  files,
  { forbiddenLayers = [], typeOnlyLayers = [], isNativeAdapter = false, isLibraryModule = false },
) {
  const matchLayers = layers => `^(\\.\\./)+(${layers.join('|')})/`;
  const patterns = [
    {
      regex: matchLayers([...forbiddenLayers, 'dev', 'test', 'bench']),
      message: 'See the import direction in docs/architecture.md.',
    },
    ...typeOnlyLayers.map(layer => ({
      regex: matchLayers([layer]),
      allowTypeImports: true,
      message: `Call ${layer} through redux.`,
    })),
  ];
  if (!isLibraryModule) {
    patterns.push({
      regex: `^(${TREE_SHAKEN_LIBRARIES.join('|')})`,
      message: 'Import it through utils/libraries, or the bundle holds a second, complete copy.',
    });
  }
  if (!isNativeAdapter) {
    patterns.push(
      { group: NATIVE_ONLY_LIBRARIES, message: 'Only api/native and component/native import a native-only library.' },
      { regex: '^\\.{1,2}/(.*/)?native/', message: 'Only index.js imports a native adapter.' },
    );
  }
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/build', 'coverage', 'test-results', 'playwright-report']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks, 'simple-import-sort': importSort },
    rules: {
      eqeqeq: 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,dev,bench,scripts}/**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // A log line could hold a health value.
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        ...LOCAL_TIME_SELECTORS.map(selector => ({
          selector,
          message: 'Hermes keeps a stale UTC offset after travel. Use the injected Clock, moment.utc or getUTC*.',
        })),
        {
          selector: 'ImportDeclaration[source.value="react-native"] > ImportSpecifier[imported.name="Modal"]',
          message: 'A Modal can freeze iOS. Use Dialog or Overlay.',
        },
        {
          selector:
            'JSXOpeningElement[name.name!="Text"] > JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'iOS has no live regions. Put aria-live on a Text, or call announceMessage.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer', 'window', 'document'].map(name => ({
          name,
          message: 'Hermes lacks it.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(property => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  restrictImports('src/*.tsx', {}),
  restrictImports('src/views/**', { typeOnlyLayers: ['api'] }),
  restrictImports('src/redux/**', { forbiddenLayers: ['views', 'component'] }),
  restrictImports('src/api/**', { forbiddenLayers: ['views', 'component', 'redux'] }),
  restrictImports('src/api/native/**', { forbiddenLayers: ['views', 'component', 'redux'], isNativeAdapter: true }),
  restrictImports('src/component/**', { forbiddenLayers: ['views', 'redux', 'api'] }),
  restrictImports('src/component/native/**', { forbiddenLayers: ['views', 'redux', 'api'], isNativeAdapter: true }),
  restrictImports('src/utils/**', { forbiddenLayers: ['views', 'component', 'redux', 'api'] }),
  restrictImports('src/utils/libraries/**', {
    forbiddenLayers: ['views', 'component', 'redux', 'api'],
    isLibraryModule: true,
  }),
  {
    files: ['**/*.{js,mjs}', ...TEST_FILES],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
