import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { given } from './server';

// Only a failing test waits this long. A busy machine must not fail a good one.
configure({ asyncUtilTimeout: 10_000 });

// The preset wraps `Date.now` in a mock, which would record React's call for every component.
performance.now = Date.now;

// Unused queries are dropped after five minutes, and those timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

beforeEach(async () => {
  // Real replies and real timers land between a test's steps, where no `act` can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  await given.noParishes();
});
