import { afterAll, expect, onTestFinished, test } from 'vitest';
import app from '../../apps/phone/app.config';
import { startTestServer } from '../support/test-server';

const fingerprint = Array(32).fill('AB').join(':');

const { url, stop } = await startTestServer({
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: fingerprint,
});
afterAll(stop);

test("the sign-in link's page offers to open the app with the token", async () => {
  const page = await (await fetch(`${url}/sign-in/link?token=abc`)).text();

  expect(page).toContain(`href="${app.scheme}://sign-in/link?token=abc"`);
});

test('that page gives its token to no cache', async () => {
  const { headers } = await fetch(`${url}/sign-in/link?token=abc`);

  expect(headers.get('cache-control')).toBe('no-store');
});

test('that page gives its token to no other site', async () => {
  const { headers } = await fetch(`${url}/sign-in/link?token=abc`);

  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test.each(['messages/1', 'parishes/2/groups', 'parishes/3/bulletins'])(
  'the page at /%s offers to open the same place in the app',
  async (path) => {
    const page = await (await fetch(`${url}/${path}`)).text();

    expect(page).toContain(`href="${app.scheme}://${path}"`);
  },
);

test('iOS is told which app opens which paths', async () => {
  const { applinks } = await (await fetch(`${url}/.well-known/apple-app-site-association`)).json();

  expect(applinks.details).toEqual([
    {
      appIDs: [`ABCDE12345.${app.ios.bundleIdentifier}`],
      components: [
        { '/': '/sign-in/link' },
        { '/': '/messages/*' },
        { '/': '/parishes/*' },
        { '/': '/bulletins/*' },
      ],
    },
  ]);
});

test('Android is told which app and signing key may open links', async () => {
  const statements = await (await fetch(`${url}/.well-known/assetlinks.json`)).json();

  expect(statements).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: app.android.package,
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json'])(
  'without its setting there is no %s',
  async (file) => {
    const server = await startTestServer();
    onTestFinished(server.stop);

    expect((await fetch(`${server.url}/.well-known/${file}`)).status).toBe(404);
  },
);
