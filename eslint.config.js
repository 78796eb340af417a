const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jsdoc = require('eslint-plugin-jsdoc');
const globals = require('globals');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const featureNames = readdirSync(path.join(__dirname, 'src/features'));

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'features', 'shared', 'core', 'platform'].map(
  (name) => `./src/${name}`,
);
const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './server'] },
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  ...featureNames.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [`./${featureName}`],
  })),
];

/** Node and Chromium have these, so only the linter can tell that a phone does not. */
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { property: 'throwIfAborted' },
  ...[
    'Segmenter',
    'DisplayNames',
    'RelativeTimeFormat',
    'ListFormat',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
];
const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the regex flag v.' },
  {
    selector:
      'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
      '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]',
    message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
  },
  {
    selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
    message: 'Development and browser behavior belongs in dev/.',
  },
];
const SPACING_PROPERTY =
  'Property[key.name=/^(padding|margin|gap|rowGap|columnGap|border.*Radius)/]';
const LITERAL_SPACING = {
  selector: `:matches(${SPACING_PROPERTY}, ${SPACING_PROPERTY} > :matches(UnaryExpression, ConditionalExpression)) > Literal[value>0]`,
  message: 'Take spacing and corner radii from shared/theme/dimensions.js.',
};

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', '**/targets', '**/*.d.ts']),
  expoConfig,
  {
    plugins: { jsdoc },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'jsdoc/require-jsdoc': ['error', { publicOnly: true, enableFixer: false }],
      'jsdoc/check-param-names': ['error', { checkDestructured: false }],
      'jsdoc/require-param': [
        'error',
        {
          contexts: ['ExportNamedDeclaration > FunctionDeclaration'],
          checkDestructured: false,
          enableFixer: false,
        },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable', 'TouchableOpacity'],
          message: 'Use PressableScale or GuardedPressable, which discard a double tap.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['src/*.jsx', 'src/{features,navigation,shared}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, LITERAL_SPACING] },
  },
  {
    files: ['src/core/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand$)',
              message: 'core/ runs in plain Node. Take a service as an argument.',
            },
          ],
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'e2e/**', 'benchmarks/**', 'scripts/**', 'plugins/**'].map(
      (pattern) => [pattern, '**/*.{js,jsx,mjs}'],
    ),
    languageOptions: { globals: globals.node },
  },
]);
