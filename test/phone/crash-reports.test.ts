import { createClient } from '@parish/client';

// As it loads, Sentry starts a timer that `close` does not stop. A fake one ends with this file.
jest.useFakeTimers({ advanceTimers: true });

const Sentry = jest.requireActual('@sentry/react-native');
const { reportError, startCrashReports } = jest.requireActual(
  '@parish/phone/src/device/native/crash-reports',
);

const body = 'Please pray for Anne, who is in hospital';

/** Starts the real SDK with a transport that sends nothing. Returns the way to read its reports. */
function recordReports({ dsn = 'http://key@127.0.0.1/1' } = {}) {
  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  });
  startCrashReports({ dsn, version: '1.2.3', transport });

  return async () => {
    await Sentry.flush();
    return JSON.stringify(envelopes);
  };
}

afterEach(() => Sentry.close());

test('nothing is reported without a DSN', async () => {
  const readReports = recordReports({ dsn: '' });

  reportError(new RangeError());

  expect(await readReports()).toBe('[]');
});

test('a report is tagged with the app’s version', async () => {
  const readReports = recordReports();

  reportError(new RangeError());

  expect(await readReports()).toContain('"version":"1.2.3"');
});

test('a report leaves without the message body that was in and around its error', async () => {
  const readReports = recordReports();
  Sentry.addBreadcrumb({ category: 'console', message: body });

  reportError(Object.assign(new RangeError(body, { cause: new Error(body) }), { body }));
  reportError({ body });
  reportError(body);

  const reports = await readReports();
  expect(reports).toContain('RangeError');
  expect(reports).not.toContain('Anne');
});

test('the report of a mismatch names the field, and holds nothing of the reply', async () => {
  const readReports = recordReports();
  const fetch = async () => new Response(JSON.stringify({ counts: body }));
  const api = createClient({ baseUrl: 'http://127.0.0.1', fetch, onMismatch: reportError });

  await expect(api.countUnread()).rejects.toThrow();

  const reports = await readReports();
  expect(reports).toContain('Unexpected reply at counts');
  expect(reports).not.toContain('Anne');
});
