const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only the layers after it. */
const APP_LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores', 'services', 'storage'],
  ['domain', 'constants', 'utils'],
];

const layerZones = APP_LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((name) => `./src/${name}`),
  from: APP_LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
}));

const workspaceZones = [
  { target: './contract', from: ['./content', './src', './functions'] },
  { target: './content', from: ['./src', './functions'] },
  { target: './src', from: './functions' },
  { target: './functions', from: './src' },
  {
    target: ['./index.ts', './config', './src', './contract', './content', './functions'],
    from: ['./dev', './tests'],
  },
];

module.exports = defineConfig([
  { ignores: ['build/', 'functions/dist/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...workspaceZones] }],
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['dev/index.ts', 'tests/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
