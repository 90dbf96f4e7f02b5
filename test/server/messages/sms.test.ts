import { expect, test } from 'vitest';
import { startMessagingServer } from './messaging-server';

const { url, given, worker, outbox, context, deliver, reportOn, textsTo, givenTexter, newPhone } =
  await startMessagingServer();

function callBack(address, fields, signature = outbox.smsSignature) {
  return fetch(address, {
    method: 'POST',
    headers: { 'x-twilio-signature': signature },
    body: new URLSearchParams(fields),
  });
}

const reply = (From, Body, signature) =>
  callBack(`${url}/twilio/inbound`, { From, Body }, signature);

const report = (To, fields, signature) =>
  callBack(outbox.lastTextTo(To).statusCallbackUrl, { To, ...fields }, signature);

async function givenParishWithTexter() {
  const parish = await given.parish({ name: 'St. Odo' });
  const { id, phone } = await givenTexter(parish);

  return { parish, userId: id, phone };
}

test('a long message is cut to 300 characters, name and tail included', async () => {
  const { parish, phone } = await givenParishWithTexter();

  await deliver(parish, { body: 'a'.repeat(1600) });

  const [{ body }] = textsTo(phone);
  expect(body).toMatch(/^St\. Odo.*read more in the app$/s);
  expect(body).toHaveLength(300);
});

test('a text that meets a temporary fault is tried again', async () => {
  const { parish, phone } = await givenParishWithTexter();
  outbox.defer(phone, 1);

  await deliver(parish);
  await worker.skipMinutes(1);

  expect(textsTo(phone)).toHaveLength(1);
});

test('a text that Twilio later reports undelivered has failed', async () => {
  const { parish, phone } = await givenParishWithTexter();
  const message = await deliver(parish);

  await report(phone, { MessageStatus: 'undelivered', ErrorCode: '30006' });

  expect((await reportOn(message)).deliveries.sms).toMatchObject({ delivered: 0, failed: 1 });
});

test.each([
  ['failed', 'sent'],
  ['failed', 'delivered'],
  ['delivered', 'undelivered'],
])('a text reported %s stays so after a late report of %s', async (final, late) => {
  const { parish, phone } = await givenParishWithTexter();
  const message = await deliver(parish);

  await report(phone, { MessageStatus: final });
  await report(phone, { MessageStatus: late });

  expect((await reportOn(message)).deliveries.sms[final]).toBe(1);
});

test('a report with a wrong signature is refused, and changes nothing', async () => {
  const { parish, phone } = await givenParishWithTexter();
  const message = await deliver(parish);

  const { status } = await report(phone, { MessageStatus: 'failed' }, 'wrong');

  expect(status).toBe(403);
  expect((await reportOn(message)).deliveries.sms.failed).toBe(0);
});

test.each(['STOP', ' stop. ', 'Unsubscribe'])(
  'a reply of "%s" ends texts to that number',
  async (word) => {
    const { parish, phone } = await givenParishWithTexter();

    await reply(phone, word);
    await deliver(parish);

    expect(textsTo(phone)).toEqual([]);
  },
);

test('a STOP that comes while a message waits withholds its text', async () => {
  const { parish, phone } = await givenParishWithTexter();
  await worker.pause();
  await given.message(parish);

  await reply(phone, 'STOP');
  await worker.finish();

  expect(textsTo(phone)).toEqual([]);
});

test('a user is told that their number has texted STOP', async () => {
  const phone = newPhone();
  const { api } = await given.user({ phone });

  await reply(phone, 'STOP');

  expect((await api.getMe()).smsStopped).toBe(true);
});

test('after START a user is no longer told that texts are stopped', async () => {
  const phone = newPhone();
  const { api } = await given.user({ phone });
  await reply(phone, 'STOP');

  await reply(phone, 'START');

  expect((await api.getMe()).smsStopped).toBe(false);
});

test('a reply that only mentions stopping ends nothing', async () => {
  const { parish, phone } = await givenParishWithTexter();

  await reply(phone, 'I will stop by at six');
  await deliver(parish, { title: 'Snow day' });

  expect(textsTo(phone)).toContainEqual({ to: phone, body: expect.stringContaining('Snow day') });
});

test('a STOP with a wrong signature ends nothing', async () => {
  const { parish, phone } = await givenParishWithTexter();

  await reply(phone, 'STOP', 'wrong');
  await deliver(parish);

  expect(textsTo(phone)).toHaveLength(1);
});

test('START undoes STOP', async () => {
  const { parish, phone } = await givenParishWithTexter();
  await reply(phone, 'STOP');

  await reply(phone, 'START');
  await deliver(parish, { title: 'Snow day' });

  expect(textsTo(phone)).toContainEqual({ to: phone, body: expect.stringContaining('Snow day') });
});

test('a number that Twilio refuses as opted out is not tried again', async () => {
  const { parish, phone } = await givenParishWithTexter();
  outbox.reportGone(phone);

  await deliver(parish);
  await deliver(parish);

  expect(outbox.attemptsFor(phone)).toBe(1);
});

test('a number that a later report calls opted out is not tried again', async () => {
  const { parish, phone } = await givenParishWithTexter();
  await deliver(parish);

  await report(phone, { MessageStatus: 'failed', ErrorCode: '21610' });
  await deliver(parish);

  expect(outbox.attemptsFor(phone)).toBe(1);
});

test('when a number that opted out is replaced, texts reach the new one', async () => {
  const { parish, userId, phone } = await givenParishWithTexter();
  const newNumber = newPhone();
  await reply(phone, 'STOP');

  await context.db
    .updateTable('users')
    .set({ phone: newNumber })
    .where('id', '=', userId)
    .execute();
  await deliver(parish);

  expect(textsTo(newNumber)).toHaveLength(1);
});
