module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Must be first. Memoizes components and hooks.
    'babel-plugin-react-compiler',
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro implements import(); Jest needs it rewritten to require().
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
