import sentry from '@sentry/react-native/metro.js';

// Sentry would otherwise bundle its session replay and feedback form for browsers.
const config = sentry.getSentryExpoConfig(import.meta.dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});

// Babel compiles imports and exports, as it does under Jest. Expo's own way writes a getter for
// every export, which makes the bytecode larger.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

export default config;
