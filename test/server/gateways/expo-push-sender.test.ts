import { pushPreview } from '@parish/presentation';
import { afterAll, expect, test } from 'vitest';
import { startLoopbackService } from './loopback-service';

const expo = await startLoopbackService();
afterAll(expo.stop);

// The SDK reads its address once, as it is imported.
process.env.EXPO_BASE_URL = expo.url;
const { createExpoPushSender } = await import('@parish/server/gateways/expo-push-sender');

const sender = createExpoPushSender({ accessToken: 'access-token', timeoutMs: 20_000 });
const push = {
  to: 'ExponentPushToken[a]',
  title: 'Fish fry',
  body: 'At six',
  data: { messageId: '1' },
};

const longText = '한'.repeat(1_600);
const longestPreview = pushPreview({ parishName: longText, title: longText, body: longText });

const pushesTo = (tokens) => tokens.map((to) => ({ ...push, to }));
const ticketForEach = (body) => [
  200,
  { data: JSON.parse(body).map(({ to }) => ({ status: 'ok', id: `ticket-${to}` })) },
];
const failure = (error) => ({
  status: 'error',
  message: `"${push.to}" failed`,
  details: { error },
});

test("a push is urgent, expires, and names the app's Android channel", async () => {
  const requests = expo.answer(ticketForEach);

  await sender.send([push]);

  expect(JSON.parse(requests[0].body)).toEqual([
    { ...push, channelId: 'messages', priority: 'high', sound: 'default', ttl: 259_200 },
  ]);
});

test("a push carries the operator's access token", async () => {
  const requests = expo.answer(ticketForEach);

  await sender.send([push]);

  expect(requests).toMatchObject([
    { path: '/--/api/v2/push/send', headers: { authorization: 'Bearer access-token' } },
  ]);
});

test('many pushes go a hundred at a time, and their outcomes keep their order', async () => {
  const requests = expo.answer(ticketForEach);
  const tokens = Array.from({ length: 250 }, (_, index) => `token-${index}`);

  const outcomes = await sender.send(pushesTo(tokens));

  expect(requests.map(({ body }) => JSON.parse(body).length)).toEqual([100, 100, 50]);
  expect(outcomes).toEqual(
    tokens.map((to) => ({ status: 'accepted', providerId: `ticket-${to}` })),
  );
});

test('the longest push reads as the composer showed it', async () => {
  const requests = expo.answer(ticketForEach);

  await sender.send([{ ...push, ...longestPreview }]);

  expect(JSON.parse(requests[0].body)).toMatchObject([longestPreview]);
});

test('the longest push fits in 4,096 bytes', async () => {
  const requests = expo.answer(ticketForEach);

  await sender.send([{ ...push, ...longestPreview }]);

  expect(Buffer.byteLength(requests[0].body)).toBeLessThan(4_096);
});

test.each([
  ['DeviceNotRegistered', { status: 'refused', gone: true }],
  ['MessageTooBig', { status: 'refused' }],
  ['InvalidCredentials', { status: 'unavailable', cause: 'rejected' }],
  ['ExpoError', { status: 'unavailable', cause: 'down' }],
  ['MessageRateExceeded', { status: 'deferred' }],
  ['ProviderError', { status: 'deferred' }],
])('a ticket that says %s gives %o', async (error, outcome) => {
  expo.answer(() => [200, { data: [failure(error)] }]);

  expect(await sender.send([push])).toEqual([{ ...outcome, reason: `Expo ${error}` }]);
});

test('a token that gets a whole request refused does not hold up the others', async () => {
  const refusal = [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed' }] }];
  expo.answer((body) => (body.includes('foreign') ? refusal : ticketForEach(body)));

  const outcomes = await sender.send(pushesTo(['a', 'foreign', 'b', 'c']));

  expect(outcomes.map(({ status }) => status)).toEqual([
    'accepted',
    'refused',
    'accepted',
    'accepted',
  ]);
});

test.each([
  [429, 'throttled', { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Slow down' }] }],
  [401, 'rejected', { errors: [{ code: 'UNAUTHORIZED', message: 'Wrong access token' }] }],
  [502, 'down', '<h1>Bad Gateway</h1>'],
])('HTTP %i says for every push that the channel is %s', async (status, cause, reply) => {
  expo.answer(() => [status, reply]);
  const fault = { status: 'unavailable', cause, reason: `Expo HTTP ${status}` };

  expect(await sender.send(pushesTo(['a', 'b']))).toEqual([fault, fault]);
});

test('receipts tell what arrived and which tokens are dead, and leave out the unready', async () => {
  expo.answer(() => [
    200,
    { data: { arrived: { status: 'ok' }, dead: failure('DeviceNotRegistered') } },
  ]);

  const receipts = await sender.receipts(['arrived', 'dead', 'unready']);

  expect(Object.fromEntries(receipts)).toEqual({
    arrived: { status: 'accepted' },
    dead: { status: 'refused', reason: 'Expo DeviceNotRegistered', gone: true },
  });
});

test('there are no receipts while Expo is down', async () => {
  expo.answer(() => [503, 'Service Unavailable']);

  expect(await sender.receipts(['ticket'])).toEqual(new Map());
});

test('Expo is down when the connection breaks', async () => {
  expo.hangUp();

  expect(await sender.send([push])).toEqual([
    { status: 'unavailable', cause: 'down', reason: 'Expo did not answer' },
  ]);
});

test('Expo is down when it never answers', async () => {
  expo.staySilent();
  const impatient = createExpoPushSender({ accessToken: 'access-token', timeoutMs: 50 });

  expect(await impatient.send([push])).toMatchObject([{ cause: 'down' }]);
});
