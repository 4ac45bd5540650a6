module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`, which the React Native preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // Metro does not tree-shake; this plugin bundles only the Paper components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
