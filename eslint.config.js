const reactNative = require('@react-native/eslint-config/flat')
const globals = require('globals')

module.exports = [
  { ignores: ['.cache/', 'android/', 'ios/', 'server/dist/', 'data/'] },
  ...reactNative,
  {
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      curly: 'off',
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['src/**'], rules: { 'react-native/no-color-literals': 'error' } },
  { files: ['{server,dev,test,bench,scripts}/**', '*.js'], languageOptions: { globals: globals.node } },
  { files: ['dev/demo/static/**'], languageOptions: { globals: globals.browser } },
]
