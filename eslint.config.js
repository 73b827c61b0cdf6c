const reactNative = require('@react-native/eslint-config/flat')
const globals = require('globals')

// These work in the browser preview and in Node, so no test there would miss them.
const message = 'Hermes and React Native do not have this.'
const lackingGlobals = ['Buffer', 'crypto', 'document', 'localStorage', 'structuredClone', 'TextDecoder']
const lackingMethods = ['groupBy', 'throwIfAborted', 'toSorted']
const lackingMembers = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  URL: ['canParse', 'parse'],
}
const phoneRules = {
  'no-restricted-globals': ['error', ...lackingGlobals.map(name => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...lackingMethods.map(property => ({ property, message })),
    ...Object.entries(lackingMembers).flatMap(([object, names]) =>
      names.map(property => ({ object, property, message })),
    ),
  ],
}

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
  { files: ['src/**', 'core/src/**'], ignores: ['**/*.test.*'], rules: phoneRules },
  { files: ['{server,dev,test,bench,scripts}/**', '*.js'], languageOptions: { globals: globals.node } },
  { files: ['dev/demo/static/**'], languageOptions: { globals: globals.browser } },
]
