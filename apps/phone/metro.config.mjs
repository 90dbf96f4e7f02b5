import sentry from '@sentry/react-native/metro.js';

// Sentry would otherwise bundle its session replay and feedback form for browsers.
export default sentry.getSentryExpoConfig(import.meta.dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
