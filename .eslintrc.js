const MISSING_IN_HERMES = ['Buffer', 'crypto', 'Iterator', 'structuredClone', 'TextDecoder'];
const DOM_GLOBALS = ['document', 'indexedDB', 'localStorage', 'location', 'navigator', 'window'];
const NETWORK_GLOBALS = ['EventSource', 'fetch', 'WebSocket', 'XMLHttpRequest'];
const MISSING_INTL_APIS = ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'];

const NATIVE_SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-bootsplash',
  'react-native-localize',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-sound',
];

const SHARED_UI_LAYERS = ['queries', 'hooks', 'contexts', 'drafts', 'theme'];
const UI_LAYERS = ['navigation', 'screens', 'components', ...SHARED_UI_LAYERS];

const STORE_ACCESS = {
  group: ['**/LibraryContext', '**/useLiveQuery'],
  importNames: ['useStore', 'useLiveQuery'],
  message: 'Call a named hook from src/queries instead.',
};

function restrictImports(files, directories, { allowsNative, allowsStore } = {}) {
  const group = [
    ...['dev', 'test', ...directories].map(name => `**/${name}/**`),
    ...(allowsNative ? [] : NATIVE_SERVICE_LIBRARIES),
  ];
  const layers = { group, message: 'See the import rules in docs/architecture.md.' };
  const patterns = allowsStore ? [layers] : [layers, STORE_ACCESS];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'dist/', 'test-results/'],
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error', 'no-undef': 'off' },
    },
    {
      files: ['{src,dev}/**/*.{ts,mts,tsx}'],
      plugins: ['simple-import-sort'],
      rules: {
        'simple-import-sort/imports': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      },
    },
    {
      files: ['src/**', 'index.js'],
      rules: {
        'react-hooks/exhaustive-deps': ['error', { additionalHooks: 'useLiveQuery' }],
        'no-restricted-globals': [
          'error',
          ...MISSING_IN_HERMES.map(name => ({ name, message: 'Hermes does not implement it.' })),
          ...DOM_GLOBALS.map(name => ({ name, message: 'Phones have no DOM.' })),
          ...NETWORK_GLOBALS.map(name => ({ name, message: 'Setmark does not use the network.' })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Map', property: 'groupBy' },
            ...MISSING_INTL_APIS.map(property => ({ object: 'Intl', property })),
          ].map(entry => ({ ...entry, message: 'Hermes does not implement it.' })),
        ],
      },
    },
    restrictImports(['src/**'], []),
    restrictImports(['src/components/**'], ['screens']),
    restrictImports([`src/{${SHARED_UI_LAYERS}}/**`], ['screens', 'components']),
    restrictImports(['src/queries/**'], ['screens', 'components'], { allowsStore: true }),
    restrictImports(['src/services/**'], UI_LAYERS),
    restrictImports(['src/services/phone/**'], UI_LAYERS, { allowsNative: true }),
    restrictImports(['src/database/**'], [...UI_LAYERS, 'services', 'exchange']),
    restrictImports(['src/exchange/**'], [...UI_LAYERS, 'services', 'database']),
    restrictImports(['src/model/**'], [...UI_LAYERS, 'services', 'database', 'exchange']),
    { files: ['test/**'], env: { jest: true, node: true } },
  ],
};
