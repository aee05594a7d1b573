/** Each layer of src/ with the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  components: ['database', 'http'],
  navigation: ['database', 'http'],
  common: ['components', 'database', 'http'],
  hooks: ['components', 'database', 'http'],
  store: ['components', 'common', 'hooks', 'database', 'http'],
  services: ['components', 'common', 'navigation', 'hooks', 'store'],
  database: [
    'components',
    'common',
    'navigation',
    'hooks',
    'store',
    'services',
    'http',
  ],
  http: [
    'components',
    'common',
    'navigation',
    'hooks',
    'store',
    'services',
    'database',
  ],
};

const layerZones = Object.entries(FORBIDDEN_LAYERS).map(
  ([layer, forbiddenLayers]) => ({
    target: `./src/${layer}`,
    from: forbiddenLayers.map(name => `./src/${name}`),
  }),
);

const HERMES_MESSAGE = 'Hermes does not provide this on every platform.';
const TEST_FILES = ['**/*.test.js'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['android/', 'ios/', 'out/', 'coverage/', 'node_modules/'],
  settings: {
    'import/resolver': {node: {paths: [`${__dirname}/src`, __dirname]}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'no-undef': 'error',
  },
  overrides: [
    {
      files: ['*.mjs', '*.cjs'],
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['index.js', 'src/**/*.js', 'core/**/*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-nodejs-modules': ['error', {allow: ['buffer']}],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              {target: './src/!(platform)/**', from: './src/platform'},
              {
                target: './src',
                from: ['./dev', './test', './server', './bench'],
              },
              {
                target: './core',
                from: ['./src', './dev', './test', './server'],
              },
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            message:
              'Import from lucide-react-native/icons/NAME; the root adds 2 MB.',
          },
        ],
        'no-restricted-globals': [
          'error',
          ...[
            'crypto',
            'document',
            'localStorage',
            'structuredClone',
            'TextDecoder',
            'URL',
            'window',
          ].map(name => ({name, message: HERMES_MESSAGE})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'formatToParts',
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'groupBy',
          ].map(property => ({property, message: HERMES_MESSAGE})),
        ],
      },
    },
    {
      files: [
        'dev/**',
        'test/**',
        'scripts/**',
        'bench/**',
        'server/**',
        ...TEST_FILES,
      ],
      env: {node: true, jest: true},
    },
    {files: ['dev/**', 'test/**', 'bench/**'], env: {browser: true}},
  ],
};
