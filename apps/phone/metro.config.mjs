import sentry from '@sentry/react-native/metro.js';

// Sentry would otherwise bundle its session replay and feedback form for browsers.
const config = sentry.getSentryExpoConfig(import.meta.dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});

// Metro's own default, which Expo turns off. Without it, react-hook-form is bundled twice.
config.resolver.unstable_resolveExportsFromPackageRoot = true;

// Babel compiles imports and exports, as in bare React Native and under Jest. Expo's own transform
// writes a getter for every export, which makes the bytecode larger.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

export default config;
