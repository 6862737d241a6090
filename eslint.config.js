const { readdirSync } = require('node:fs');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');

/** A directory of src/ imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'api',
  'device',
  'domain',
  'design-system',
];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-share',
];

function listSubdirectories(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => `${directory}/${entry.name}`);
}

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  LAYERS.slice(0, index + 1).map(higherLayer => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    except: layer === 'design-system' ? [] : ['./routeParams.ts'],
  })),
);

const screenDirectories =
  listSubdirectories('src/screens').flatMap(listSubdirectories);
const screenZones = screenDirectories.map(target => ({
  target,
  from: screenDirectories.filter(directory => directory !== target),
}));

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'build',
      'server',
      'test-results',
      '**/*.generated.ts',
    ],
  },
  ...reactNativeConfig,
  { rules: { 'no-catch-shadow': 'off', 'react/react-in-jsx-scope': 'off' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    plugins: { import: importX },
    settings: {
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'react-native/no-color-literals': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            {
              target: 'src',
              from: ['dev', 'e2e', 'server', 'test', 'src/App.tsx'],
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
        'crypto',
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...DEVICE_LIBRARIES,
            { name: 'react-native', importNames: ['Alert', 'Linking'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/device/native/**'],
    rules: {
      'no-restricted-imports': 'off',
      'react-native/no-color-literals': 'off',
    },
  },
];
