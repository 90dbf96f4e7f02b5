import { createHmac } from 'node:crypto';
import { createTwilioSmsSender } from '@parish/server/gateways/twilio-sms-sender';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackService } from './loopback-service';

const twilio = await startLoopbackService();
afterAll(twilio.stop);

const account = {
  apiUrl: twilio.url,
  accountSid: 'ACtest',
  authToken: 'auth-token',
  senders: { code: '+12175550100', message: 'MGtest' },
  timeoutMs: 20_000,
};
const sender = createTwilioSmsSender(account);
const sms = { to: '+12175550123', body: 'Café & rosary at 7', purpose: 'message' };

const queued = () => [201, { sid: 'SM1', status: 'queued' }];
const formOf = ({ body }) => Object.fromEntries(new URLSearchParams(body));

function failWith(status, code) {
  twilio.answer(() => [status, { status, code, message: `Cannot send to ${sms.to}` }]);
}

test("a queued text is accepted under Twilio's id", async () => {
  twilio.answer(queued);

  expect(await sender.send(sms)).toEqual({ status: 'accepted', providerId: 'SM1' });
});

test("a text is posted to the operator's account, with its token", async () => {
  const requests = twilio.answer(queued);

  await sender.send(sms);

  expect(requests).toMatchObject([
    {
      path: '/2010-04-01/Accounts/ACtest/Messages.json',
      headers: { authorization: `Basic ${btoa('ACtest:auth-token')}` },
    },
  ]);
});

test('a message names its sender and where to report its status', async () => {
  const requests = twilio.answer(queued);

  await sender.send({ ...sms, statusCallbackUrl: 'https://parish.example.org/status?id=1' });

  expect(formOf(requests[0])).toEqual({
    To: sms.to,
    Body: sms.body,
    MessagingServiceSid: 'MGtest',
    StatusCallback: 'https://parish.example.org/status?id=1',
  });
});

test('a code comes from its own sender, and is not delivered after it has expired', async () => {
  const requests = twilio.answer(queued);

  await sender.send({ to: sms.to, body: '123456', purpose: 'code' });

  expect(formOf(requests[0])).toEqual({
    To: sms.to,
    Body: '123456',
    From: '+12175550100',
    ValidityPeriod: '600',
  });
});

test('a number that replied STOP is gone', async () => {
  failWith(400, 21610);

  expect(await sender.send(sms)).toEqual({ status: 'refused', reason: 'Twilio 21610', gone: true });
});

test.each([
  ['an invalid number', 21211],
  ['a country that is not enabled', 21408],
  ['a landline', 21614],
])('%s is refused', async (_case, code) => {
  failWith(400, code);

  expect(await sender.send(sms)).toEqual({
    status: 'refused',
    reason: `Twilio ${code}`,
    gone: false,
  });
});

test.each([
  ['is busy', 'throttled', 429, 20429],
  ['has a full queue for our number', 'throttled', 400, 21611],
  ['has a fault', 'down', 500, 20500],
  ['refuses our token', 'rejected', 401, 20003],
  ['knows no such account', 'rejected', 404, 20404],
  ['cannot send from our number', 'rejected', 400, 21606],
  ['says that our number is another account’s', 'rejected', 400, 21660],
  ['finds no number in our Messaging Service', 'rejected', 400, 21704],
])('when Twilio %s, the whole channel is %s', async (_case, cause, status, code) => {
  failWith(status, code);

  expect(await sender.send(sms)).toMatchObject({
    status: 'unavailable',
    cause,
    reason: `Twilio ${code}`,
  });
});

test('Twilio is down behind a proxy’s error page', async () => {
  twilio.answer(() => [502, '<h1>Bad Gateway</h1>']);

  expect(await sender.send(sms)).toMatchObject({ cause: 'down', reason: 'Twilio HTTP 502' });
});

test('Twilio is down when the connection breaks', async () => {
  twilio.hangUp();

  expect(await sender.send(sms)).toMatchObject({ cause: 'down', reason: 'Twilio did not answer' });
});

test('Twilio is down when it never answers', async () => {
  twilio.staySilent();
  const impatient = createTwilioSmsSender({ ...account, timeoutMs: 50 });

  expect(await impatient.send(sms)).toMatchObject({ cause: 'down' });
});

function callbackSignedWith(token) {
  const url = 'https://parish.example.org/status?id=1';
  const signed = `${url}MessageSidSM1MessageStatusdelivered`;

  return {
    url,
    fields: { MessageStatus: 'delivered', MessageSid: 'SM1' },
    signature: createHmac('sha1', token).update(signed).digest('base64'),
  };
}

test("a callback signed with the account's token is genuine", () => {
  expect(sender.isGenuineCallback(callbackSignedWith('auth-token'))).toBe(true);
});

test.each([
  ['no signature', { signature: '' }],
  ["another account's signature", callbackSignedWith('another-token')],
  ['a changed field', { fields: { MessageStatus: 'failed', MessageSid: 'SM1' } }],
  ['a changed query', { url: 'https://parish.example.org/status?id=2' }],
])('a callback with %s is not genuine', (_case, change) => {
  expect(sender.isGenuineCallback({ ...callbackSignedWith('auth-token'), ...change })).toBe(false);
});
