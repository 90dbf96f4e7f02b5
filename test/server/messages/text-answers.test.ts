import { randomUUID } from 'node:crypto';
import { getShortName } from '@parish/server/features/parishes/details/short-names';
import { expect, test } from 'vitest';
import { startMessagingServer } from './messaging-server';

const server = await startMessagingServer();
const { url, given, worker, outbox, context, clock } = server;
const { deliver, textUs, textsTo, emailsTo, givenTexter, newPhone } = server;

const newEmail = () => `${randomUUID()}@example.org`;
const lastTextTo = (phone) => textsTo(phone).at(-1).body;

async function givenParish(fields = {}) {
  const parish = await given.parish({ name: 'St. Odo', email: newEmail(), ...fields });
  const admin = await given.staff(parish);

  return { ...parish, admin, keyword: await getShortName(context.db, parish.id) };
}

/** Someone who joined by keyword, and has since been texted a message. */
async function givenTextedContact(fields = {}) {
  const parish = await givenParish(fields);
  const phone = newPhone();
  await textUs(phone, parish.keyword);
  await deliver(parish, { title: 'Fish fry', body: 'Who can help at six?' });

  return { parish, phone };
}

test('an answer is emailed to the parish, with the number and the message that it answers', async () => {
  const { parish, phone } = await givenTextedContact();

  await textUs(phone, 'I can come');

  const [{ text }] = emailsTo(parish.email);
  expect(text).toContain('I can come');
  expect(text).toContain(phone);
  expect(text).toContain('Who can help at six?');
});

test('the texter is told who gets the answer, and that they see the number', async () => {
  const { phone } = await givenTextedContact();

  await textUs(phone, 'I can come');

  expect(lastTextTo(phone)).toContain('your text to St. Odo. The parish can see your number.');
});

test('a member who never gave the parish their number keeps it', async () => {
  const parish = await givenParish();
  const { phone } = await givenTexter(parish);
  await deliver(parish);

  await textUs(phone, 'I can come');

  expect(JSON.stringify(emailsTo(parish.email)[0])).not.toContain(phone);
  expect(lastTextTo(phone)).toContain('They cannot see your number');
});

test('an answer to a group goes to it without the number, and to the parish', async () => {
  const { parish, phone } = await givenTextedContact();
  const choir = await given.group(parish, { email: newEmail() });
  const singer = await context.db
    .selectFrom('users')
    .select('id')
    .where('phone', '=', phone)
    .executeTakeFirstOrThrow();
  await given.membership(singer, choir, { sms: true });
  await deliver(parish, { groupId: choir.id });

  await textUs(phone, 'I can come');

  expect(emailsTo(choir.email)[0].text).not.toContain(phone);
  expect(emailsTo(parish.email)[0].text).toContain(phone);
});

test('where the parish has no email, its admins get the answer', async () => {
  const { parish, phone } = await givenTextedContact({ email: null });

  await textUs(phone, 'I can come');

  expect(emailsTo(parish.admin.email)).toHaveLength(1);
});

test('an answer goes only to the parish that texted last', async () => {
  const { parish, phone } = await givenTextedContact();
  const other = await givenParish();
  await textUs(phone, other.keyword);
  await deliver(other);

  await textUs(phone, 'I can come');

  expect(emailsTo(other.email)).toHaveLength(1);
  expect(emailsTo(parish.email)).toEqual([]);
});

test('an answer to a second parish’s confirmation goes to that parish', async () => {
  const { phone } = await givenTextedContact();
  const other = await givenParish();
  clock.skipDays(1);
  await textUs(phone, other.keyword);

  await textUs(phone, 'Thank you');

  expect(emailsTo(other.email)).toHaveLength(1);
});

test.each(['Yes', '🙏', 'Help me find the hall', 'Leave the key with Ann'])(
  '"%s" is an answer',
  async (words) => {
    const { parish, phone } = await givenTextedContact();

    await textUs(phone, words);

    expect(emailsTo(parish.email)).toHaveLength(1);
  },
);

test.each(['STOP', 'Stop texting me', 'START', 'Help!', 'LEAVE', 'Join st nobody', ''])(
  '"%s" is not an answer',
  async (words) => {
    const { parish, phone } = await givenTextedContact();

    await textUs(phone, words);

    expect(emailsTo(parish.email)).toEqual([]);
  },
);

test('an answer that Twilio delivers twice is passed on once', async () => {
  const { parish, phone } = await givenTextedContact();
  const request = outbox.inboundRequest(phone, 'I can come');
  const post = () => fetch(`${url}/twilio/inbound`, request);

  await Promise.all([post(), post()]);
  await worker.finish();

  expect(emailsTo(parish.email)).toHaveLength(1);
});

test('an automatic responder is not answered a second time', async () => {
  const { phone } = await givenTextedContact();
  await textUs(phone, 'I am driving');
  const before = textsTo(phone);

  await textUs(phone, 'I am driving');

  expect(textsTo(phone)).toEqual(before);
});

test('a sixth answer in a day is not passed on, and the texter is told so', async () => {
  const { parish, phone } = await givenTextedContact();

  for (let count = 1; count <= 6; count++) await textUs(phone, `Thought ${count}`);

  expect(emailsTo(parish.email)).toHaveLength(5);
  expect(lastTextTo(phone)).toContain('That text was not passed on');
});

test('markup in an answer stays text', async () => {
  const { parish, phone } = await givenTextedContact();

  await textUs(phone, '<b>Look</b>');

  expect(emailsTo(parish.email)[0].html).toContain('&lt;b&gt;Look');
});
