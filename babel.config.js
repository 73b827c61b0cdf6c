module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    ['transform-inline-environment-variables', { include: ['SKLYANKA_SERVER_URL'] }],
    // zod ships `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
}
