export default {
  presets: ['babel-preset-expo'],
  overrides: [
    // Each test file loads React Native and the react-native-* libraries afresh, and uses little of
    // them. With lazy imports, a module is compiled and loaded only when an export of it is used.
    // Not for every library: a request may end after its test file, when nothing can be loaded.
    {
      test: /node_modules[/\\]react-native/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
