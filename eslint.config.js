const js = require('@eslint/js');
const {defineConfig, globalIgnores} = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHARED_UI = 'core|text|content|form';

// A module imports only from its own layer and the layers below it.
const LAYERS = [
  {files: ['dev/**'], modules: '(dev|test)/'},
  {files: ['*.ts', '*.tsx'], modules: '(App|index|nativeServices|registerApp)$'},
  {files: ['components/screens/**'], modules: 'components/screens/'},
  {files: ['components/!(screens)/**'], modules: `components/(?!${SHARED_UI})`},
  {files: [`components/@(${SHARED_UI})/**`], modules: 'components/'},
  {files: ['hooks/**'], modules: 'hooks/'},
  {files: ['network/**', 'stores/**'], modules: '(network|stores)/'},
  {files: ['services/**'], modules: 'services/'},
  {files: ['routes.ts', '{content,utils,theme,types}/**']},
];

const importDirectionConfigs = LAYERS.map(({files}, layerIndex) => ({
  files,
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {regex: '^\\.', message: 'Import from the repository root.'},
          ...LAYERS.slice(0, layerIndex).map(({modules}) => ({
            regex: `^${modules}`,
            message: 'Imports point down the layers; see docs/architecture.md.',
          })),
        ],
      },
    ],
  },
}));

module.exports = defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'server/.venv*',
    '**/vendor',
    'types/generated',
  ]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {parserOptions: {project: './tsconfig.json', tsconfigRootDir: __dirname}},
    plugins: {'simple-import-sort': simpleImportSort},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', {ignoreArrowShorthand: true}],
      '@typescript-eslint/restrict-template-expressions': ['error', {allowNumber: true}],
      curly: 'error',
      eqeqeq: 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  importDirectionConfigs,
  {
    files: [...TEST_FILES, '**/*.js'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: {globals: globals.node},
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {files: ['server/**/*.js'], languageOptions: {globals: globals.browser}},
  {files: ['scripts/**', 'benchmarks/**', 'dev/screenshots/**'], rules: {'no-console': 'off'}},
);
