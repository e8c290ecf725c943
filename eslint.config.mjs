import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import boundaries from 'eslint-plugin-boundaries'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import hermesParser from 'hermes-eslint'

const DEVICE_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'gustline-live-status',
  'react-native-background-geolocation',
  'react-native-compressor',
  'react-native-config',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-modal-datetime-picker',
  'react-native-sensors',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-video',
]
const REACT_LIBRARIES = ['react', 'react-native', 'react-redux', 'react-i18next']

// The directories that each directory may import, besides itself. `app` is the rest of src/.
const ALLOWED_IMPORTS = {
  domain: [],
  services: [],
  styles: [],
  i18n: ['domain'],
  native: ['services', 'domain'],
  recorder: ['domain'],
  store: ['domain', 'recorder', 'i18n'],
  ui: ['domain', 'styles', 'services', 'store', 'i18n'],
  screens: ['domain', 'styles', 'services', 'store', 'i18n', 'ui'],
  navigation: ['domain', 'styles', 'services', 'store', 'i18n', 'ui', 'screens'],
  app: ['styles', 'services', 'store', 'i18n', 'ui', 'navigation'],
}

const MISSING_IN_HERMES = 'Hermes does not have it.'
const MISSING_INTL_APIS = ['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale', 'Segmenter']
const MISSING_METHODS = ['toSorted', 'union', 'intersection', 'difference', 'symmetricDifference', 'isSubsetOf']
const MISSING_STATIC_METHODS = {
  AbortSignal: ['timeout', 'any'],
  Array: ['fromAsync'],
  crypto: ['randomUUID', 'subtle'],
  Intl: [...MISSING_INTL_APIS, 'DurationFormat', 'supportedValuesOf'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers', 'try'],
}
// The browser globals that Hermes, React Native and src/native/polyfills.js provide. src/ may use no other.
const PHONE_GLOBALS =
  `AbortController AbortSignal atob Blob btoa cancelAnimationFrame clearInterval clearTimeout console
  crypto fetch FormData performance queueMicrotask requestAnimationFrame setInterval setTimeout TextEncoder URL
  URLSearchParams WebSocket XMLHttpRequest`.split(/\s+/)
const SPEC_FILES = ['**/*.spec.{js,jsx}']

export default [
  { ignores: ['android', 'ios', 'server/.venv', 'server/**/vendor', '.cache', '**/*.d.ts', '**/generated'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  prettier,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } },
    settings: { react: { version: 'detect' }, 'import/resolver': { node: { extensions: ['.js', '.jsx'] } } },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{js,jsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: SPEC_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        ...Object.keys(ALLOWED_IMPORTS).map((type) => ({ type, pattern: type === 'app' ? 'src' : `src/${type}` })),
        { type: 'dev', pattern: 'dev' },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: Object.entries(ALLOWED_IMPORTS).map(([type, allowedTypes]) => ({
            from: { element: { type } },
            allow: { to: { element: { type: [type, ...allowedTypes] } } },
          })),
        },
      ],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-restricted-imports': ['error', ...DEVICE_LIBRARIES],
      'no-restricted-globals': [
        'error',
        ...Object.keys(globals.browser)
          .filter((name) => !PHONE_GLOBALS.includes(name))
          .map((name) => ({ name, message: MISSING_IN_HERMES })),
        { name: 'fetch', message: 'It never settles on a locked Android phone. Use services.transport.' },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: MISSING_IN_HERMES })),
        ...Object.entries(MISSING_STATIC_METHODS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: MISSING_IN_HERMES })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression:has(MemberExpression[object.name='Platform']) > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
          message: 'src/ does not know about the browser preview. Hand a service in.',
        },
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]",
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
        {
          selector:
            "Property[key.name=/^(notation|signDisplay|unitDisplay)$/], Property[key.name='style'][value.value='unit']",
          message: "Hermes's Intl.NumberFormat does not support this option on both platforms.",
        },
      ],
    },
  },
  { files: ['src/native/**/*.{js,jsx}'], rules: { 'no-restricted-imports': 'off' } },
  // The sync tests and the benchmarks run the store under Node, which cannot load react-native.
  {
    files: ['src/store/**/*.js'],
    ignores: SPEC_FILES,
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES, 'react-native'] },
  },
  {
    files: ['src/{domain,recorder}/**/*.js'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES, ...REACT_LIBRARIES] },
  },
  { files: ['modules/*/src/specs/*.js'], languageOptions: { parser: hermesParser } },
  { files: [...SPEC_FILES, 'dev/test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.config.js', '{scripts,benchmarks,e2e}/**', 'dev/seed/**', 'dev/preview/vite.config.mjs'],
    languageOptions: { globals: globals.node },
  },
]
