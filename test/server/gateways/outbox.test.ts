import { createHash } from 'node:crypto';
import { outboxRoutes, outboxFormRoutes } from '@parish/dev-server/outbox';
import { twilioRoutes } from '@parish/server/features/messaging/inbound-texts/twilio-routes';
import { createApi } from '@parish/server/http/api';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

async function startOutbox() {
  const { context, outbox, stop } = await startTestServer();
  onTestFinished(stop);

  const api = await createApi(context);
  outboxRoutes(api, outbox);
  outboxFormRoutes(api, context, outbox);
  twilioRoutes(api, context);

  return {
    api,
    context,
    read: (accept) => api.inject({ url: '/dev/outbox', headers: { accept } }),
  };
}

async function pageAfterTexting(body) {
  const { context, read } = await startOutbox();
  await context.smsSender.send({ to: '+12175550123', body, purpose: 'message' });

  return read('text/html');
}

test('the outbox lists what each channel was given', async () => {
  const { context, read } = await startOutbox();
  const email = { to: 'ann@example.org', subject: 'Hi', text: 'Hello', html: '<p>Hello</p>' };
  const text = { to: '+12175550123', body: 'Hello' };
  const push = { to: 'any token', title: 'Hi', body: 'Hello', data: { messageId: '1' } };

  await context.mailer.send({ ...email, fromName: 'St. Anne', purpose: 'message' });
  await context.smsSender.send({ ...text, purpose: 'message' });
  await context.pushSender.send([push]);

  expect((await read('application/json')).json()).toEqual({
    emails: [{ ...email, headers: expect.objectContaining({ subject: 'Hi' }) }],
    texts: [text],
    pushes: [push],
  });
});

test("people's text stays text on the page", async () => {
  const page = await pageAfterTexting('<b>Fish</b> & chips');

  expect(page.body).toContain('&lt;b&gt;Fish&lt;/b&gt; &amp; chips');
});

test('a link on the page can be followed', async () => {
  const page = await pageAfterTexting('Open https://example.org/a now');

  expect(page.body).toContain('<a href="https://example.org/a">');
});

test("a page's policy admits its own stylesheet and no script", async () => {
  const page = await pageAfterTexting('Hello');

  const [, stylesheet] = /<style>(.*)<\/style>/s.exec(page.body);
  const hash = createHash('sha256').update(stylesheet).digest('base64');
  expect(page.headers['content-security-policy']).toContain(
    `default-src 'none'; style-src 'sha256-${hash}';`,
  );
});

test("a text sent in by the page's form is answered on the page", async () => {
  const { api, read } = await startOutbox();

  await api.inject({
    method: 'POST',
    url: '/dev/outbox/texts',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams({ from: '+12175550123', body: 'HELP' })),
  });

  expect((await read('text/html')).body).toContain('To +12175550123');
});

test('the server itself has no outbox', async () => {
  const { url, stop } = await startTestServer();
  onTestFinished(stop);

  expect((await fetch(`${url}/dev/outbox`)).status).toBe(404);
});

test('an email can be opened as its reader would see it', async () => {
  const { api, context } = await startOutbox();
  const email = { to: 'ann@example.org', subject: 'Hi', text: 'Hello', html: '<p>Hello</p>' };
  await context.mailer.send({ ...email, fromName: 'St. Odo', purpose: 'message' });

  const { body } = await api.inject('/dev/outbox/emails/0');

  expect(body).toContain('<p>Hello</p>');
});
