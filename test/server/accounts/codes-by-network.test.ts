import { createClient } from '@parish/client';
import { sendCode } from '@parish/server/features/people/codes/send-code';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { newEmail, newPhone, outcomesOf } from './codes';
import { storedText } from './stored-text';

const server = await startTestServer({ PROCESS_ROLE: 'api' });
const { clock, context, given, outbox, settings } = server;

// A second copy on the same database. Of its five texts a day, one network may have two.
const frugal = await startTestServer({
  PROCESS_ROLE: 'api',
  DATABASE_URL: settings.DATABASE_URL,
  SMS_CODES_PER_DAY: '5',
});

afterAll(async () => {
  await frugal.stop();
  await server.stop();
});

beforeEach(async () => {
  frugal.clock.set(clock.now());
  await context.db.deleteFrom('challenges').execute();
});

const [church, home] = ['203.0.113.1', '203.0.113.2'];
const shareUsed = { status: 429, code: 'too_many_codes_on_network' };

const times = (count, outcome) => Array(count).fill(outcome);

/** A client whose requests arrive as the proxy passes them on from this address. */
function clientAt(ip, { url }, token) {
  const forward = (request, init) => {
    request.headers.set('x-forwarded-for', ip);
    return fetch(request, init);
  };

  return createClient({ baseUrl: url, fetch: forward, token: () => token });
}

const askForText = (ip, copy = frugal) => clientAt(ip, copy).requestCode({ phone: newPhone() });

const useShareOfTexts = (ip, copy) => outcomesOf(2, () => askForText(ip, copy));

/** Skips HTTP, so that the request is in its queue as soon as this returns. */
function queueCode(ip, address, socket = { destroyed: false }) {
  return sendCode(context, { ip, socket }, { purpose: 'sign-in' }, { ...address, language: 'en' });
}

/** Asks for mails that the provider leaves unanswered until `release`, or the end of the test. */
function askForStuckMails(count, ip) {
  const { promise: released, resolve: release } = Promise.withResolvers();
  const socket = { destroyed: false };

  const { send } = context.mailer;
  const spy = vi.spyOn(context.mailer, 'send').mockImplementation(async (mail) => {
    if (mail.to.startsWith('stuck')) await released;
    return send(mail);
  });
  const outcomes = outcomesOf(count, () => queueCode(ip, { email: `stuck-${newEmail()}` }, socket));

  onTestFinished(async () => {
    socket.destroyed = true;
    release();
    await outcomes;
    spy.mockRestore();
  });
  return { release };
}

test(
  '500 people who ask at once on the church’s Wi-Fi all get a text',
  { timeout: 120_000 },
  async () => {
    const outcomes = await outcomesOf(500, () => queueCode(church, { phone: newPhone() }));

    expect(outcomes).toEqual(times(500, 'ok'));
  },
);

test('a code does not wait behind 700 from another network', async () => {
  askForStuckMails(700, church);

  const asking = clientAt(home, server).requestCode({ email: newEmail() });

  await expect(asking).resolves.toHaveProperty('challengeId');
});

test('a network with three codes under way and 500 waiting is told that the server is busy', async () => {
  askForStuckMails(3 + 500, church);

  const asking = clientAt(church, server).requestCode({ email: newEmail() });

  await expect(asking).rejects.toMatchObject({ status: 503, code: 'busy' });
});

test('a text does not wait behind the same network’s mails', async () => {
  askForStuckMails(10, church);

  expect(await askForText(church, server)).toHaveProperty('challengeId');
});

test('no code goes to someone who hung up while it waited', async () => {
  const { release } = askForStuckMails(3, church);
  const [email, socket] = [newEmail(), { destroyed: false }];
  const outcome = outcomesOf(1, () => queueCode(church, { email }, socket));

  socket.destroyed = true;
  release();

  await outcome;
  expect(outbox.emails.map(({ to }) => to)).not.toContain(email);
});

test('one network gets only its share of the day’s texts, also under a race', async () => {
  const outcomes = await outcomesOf(5, () => askForText(church));

  expect(outcomes).toEqual([...times(2, 'ok'), ...times(3, shareUsed.code)]);
});

test('all networks together stop at the day’s texts, also under a race', async () => {
  const outcomes = await outcomesOf(7, (n) => askForText(`198.51.100.${n}`));

  expect(outcomes).toEqual([...times(2, 'no_more_texts_today'), ...times(5, 'ok')]);
});

test('another copy of the server gives a network no more texts', async () => {
  await useShareOfTexts(church, server);

  await expect(askForText(church, frugal)).rejects.toMatchObject(shareUsed);
});

test('a network may ask again after a day', async () => {
  await useShareOfTexts(church);

  frugal.clock.set(new Date(clock.now().getTime() + 25 * 60 * 60_000));

  expect(await askForText(church)).toHaveProperty('challengeId');
});

test.each([
  ['2001:db8:1:1::1', '2001:db8:1:ffff::2'],
  ['203.0.113.1', '::ffff:203.0.113.1'],
])('%s and %s have one share', async (first, second) => {
  await useShareOfTexts(first);

  await expect(askForText(second)).rejects.toMatchObject(shareUsed);
});

test.each([
  ['2001:db8:1::1', '2001:db8:2::1'],
  ['203.0.113.1', '203.0.113.2'],
])('%s does not use up the share of %s', async (first, second) => {
  await useShareOfTexts(first);

  expect(await askForText(second)).toHaveProperty('challengeId');
});

test('a code for a new address comes out of the same share', async () => {
  const { token } = await given.user();
  await useShareOfTexts(church);

  const asking = clientAt(church, frugal, token).requestAddressCode({ phone: newPhone() });

  await expect(asking).rejects.toMatchObject(shareUsed);
});

test('a network that has used its texts can still get a code by email', async () => {
  await useShareOfTexts(church);

  const asking = clientAt(church, frugal).requestCode({ email: newEmail() });

  await expect(asking).resolves.toHaveProperty('challengeId');
});

test('one network gets 2,500 codes by email in a day', async () => {
  const askForMail = () => clientAt(church, server).requestCode({ email: newEmail() });
  await askForMail();
  await sql`
    insert into challenges (id, purpose, kind, address_hash, language, code_hash, created_at, network_hash)
    select copy, purpose, kind, address_hash, language, code_hash, created_at, network_hash
    from challenges, generate_series(2, 2499) as copy
  `.execute(context.db);

  expect(await outcomesOf(2, askForMail)).toEqual(['ok', shareUsed.code]);
});

test('the network’s address is not stored', async () => {
  await askForText(church);

  expect(await storedText(context)).not.toContain(church);
});
