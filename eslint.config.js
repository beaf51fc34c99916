const fs = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

/** Each UI layer may import only the layers after it. */
const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'state'];
const DATA_LAYERS = ['services', 'api', 'storage'];

const FORBIDDEN_LAYERS = {
  ...Object.fromEntries(
    UI_LAYERS.map((layer, index) => [
      layer,
      [...UI_LAYERS.slice(0, index), ...DATA_LAYERS],
    ]),
  ),
  services: UI_LAYERS,
  api: [...UI_LAYERS, 'services', 'storage'],
  storage: [...UI_LAYERS, 'services', 'api'],
  content: [...UI_LAYERS, ...DATA_LAYERS],
  domain: [...UI_LAYERS, ...DATA_LAYERS, 'content', 'assets', 'theme'],
};

const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  'expo-audio',
  'expo-keep-awake',
  'expo-key-event',
  'expo-print',
  'expo-sqlite',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-print',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-sound',
  'react-native-tts',
  'react-native-webview',
].map(name => ({ name, message: 'Use an adapter from src/device.' }));

const PREVIEW_ONLY_GLOBALS = [
  '__DEV__',
  'document',
  'localStorage',
  'location',
  'navigator',
  'window',
];

function listSubdirectories(directory) {
  const absolutePath = path.join(__dirname, directory);
  if (!fs.existsSync(absolutePath)) return [];
  return fs
    .readdirSync(absolutePath, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => `${directory}/${entry.name}`);
}

const layerZones = Object.entries(FORBIDDEN_LAYERS).flatMap(
  ([layer, forbiddenLayers]) =>
    forbiddenLayers.map(forbiddenLayer => ({
      target: `src/${layer}`,
      from: `src/${forbiddenLayer}`,
      // Route names are constants that every layer which navigates needs.
      except: forbiddenLayer === 'navigation' ? ['./routeNames.js'] : [],
      message: `src/${layer} must not import src/${forbiddenLayer}.`,
    })),
);

const screenDirectories = listSubdirectories('src/screens')
  .flatMap(listSubdirectories)
  .filter(directory => directory.endsWith('Screen'));

const screenZones = screenDirectories.map(target => ({
  target,
  from: screenDirectories.filter(directory => directory !== target),
  message: 'Move code that two screens share to src/components or src/hooks.',
}));

const entryZones = [
  {
    target: ['src', 'App.js', 'index.js'],
    from: ['dev', 'test', 'e2e', 'bench'],
    message: 'Production code must not import development code.',
  },
  {
    target: [
      'App.js',
      ...listSubdirectories('src').filter(name => name !== 'src/device'),
    ],
    from: 'src/device',
    message: 'Only index.js imports src/device.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/*.d.ts',
    '.expo',
    'android',
    'build',
    'coverage',
    'dev/.data',
    'ios',
    'screenshots',
    'server',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'max-lines': ['error', { max: 300 }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...screenZones, ...entryZones],
        },
      ],
    },
  },
  {
    files: ['App.js', 'src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-globals': ['error', ...PREVIEW_ONLY_GLOBALS],
      'no-restricted-imports': ['error', { paths: DEVICE_PACKAGES }],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: DEVICE_PACKAGES,
          patterns: ['react', 'react-*', 'expo*', 'axios', 'uuid'],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
        { object: 'Math', property: 'random', message: 'Pass a seed in.' },
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,scripts,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright fixtures call a parameter named `use`, and may have no dependencies.
    files: ['e2e/**', 'bench/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
