import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { codesFrom, newEmail, newPhone, outcomesOf, withWrongCode } from './codes';
import { storedText } from './stored-text';

const server = await startTestServer();
const { clock, context, guest, settings } = server;
const { askForLink, askToSignIn } = codesFrom(server);
afterAll(server.stop);

const locked = { status: 429, code: 'too_many_wrong_codes' };

const times = (count, outcome) => Array(count).fill(outcome);

const guessWrong = (count, proof) => outcomesOf(count, () => guest.signIn(withWrongCode(proof)));

async function guessTwentyTimes(address) {
  for (let round = 0; round < 4; round++) await guessWrong(5, await askToSignIn(address));
}

test('the right code works after four wrong ones', async () => {
  const proof = await askToSignIn({ email: newEmail() });
  await guessWrong(4, proof);

  expect(await guest.signIn(proof)).toHaveProperty('token');
});

test.each([
  ['a space', ' '],
  ['a no-break space', '\u00A0'],
  ['a hyphen', '-'],
  ['a spaced dash', ' – '],
])('a code with %s in the middle is not a wrong one', async (_name, separator) => {
  const { challengeId, code } = await askToSignIn({ email: newEmail() });

  const typed = code.slice(0, 3) + separator + code.slice(3);

  expect(await guest.signIn({ challengeId, code: typed })).toHaveProperty('token');
});

test('five wrong codes end a challenge, on every copy of the server', async () => {
  const copy = await startTestServer({ DATABASE_URL: settings.DATABASE_URL });
  onTestFinished(copy.stop);
  const proof = await askToSignIn({ email: newEmail() });

  await guessWrong(5, proof);

  await expect(copy.guest.signIn(proof)).rejects.toMatchObject({ code: 'code_expired' });
});

test('of many guesses at the same moment, only five are looked at', async () => {
  const proof = await askToSignIn({ email: newEmail() });

  const outcomes = await guessWrong(12, proof);

  expect(outcomes).toEqual([...times(7, 'code_expired'), ...times(5, 'wrong_code')]);
});

test('asking again buys no more than twenty guesses a day', async () => {
  const email = newEmail();
  clock.set('2027-01-07T15:00:00Z');
  await guessTwentyTimes({ email });

  clock.set('2027-01-08T14:00:00Z');

  await expect(guest.signIn(await askToSignIn({ email }))).rejects.toMatchObject(locked);
});

test('another copy of the server gives an address no more guesses', async () => {
  const copy = await startTestServer({ DATABASE_URL: settings.DATABASE_URL });
  onTestFinished(copy.stop);
  copy.clock.set(clock.now());
  const email = newEmail();
  await guessTwentyTimes({ email });

  const proof = await codesFrom(copy).askToSignIn({ email });

  await expect(copy.guest.signIn(proof)).rejects.toMatchObject(locked);
});

test('wrong guesses are forgiven after a day', async () => {
  const phone = newPhone();
  clock.set('2027-01-07T15:00:00Z');
  await guessTwentyTimes({ phone });

  clock.set('2027-01-08T15:00:00Z');

  expect(await guest.signIn(await askToSignIn({ phone }))).toHaveProperty('token');
});

test("a stranger's guesses do not stop the owner's link", async () => {
  const email = newEmail();
  await guessTwentyTimes({ email });

  const { linkToken } = await askForLink(email);

  expect(await guest.signIn({ linkToken })).toHaveProperty('token');
});

test('an address may ask for five codes with no wait between them, but not six', async () => {
  const email = newEmail();

  const outcomes = await outcomesOf(6, () => guest.requestCode({ email }));

  expect(outcomes).toEqual([...times(5, 'ok'), 'too_often']);
});

test('ten minutes after five codes, an address may ask again', async () => {
  const phone = newPhone();
  clock.set('2027-01-07T15:00:00Z');
  await outcomesOf(5, () => guest.requestCode({ phone }));

  clock.set('2027-01-07T15:10:00Z');

  expect(await guest.requestCode({ phone })).toHaveProperty('challengeId');
});

test.each([
  ['+44 7400 123456', 'country_not_served'],
  ['+1 876 210 1234', 'country_not_served'],
  ['555-0142', 'bad_phone'],
  ['call the rectory', 'bad_phone'],
])('no code is texted to %s', async (phone, code) => {
  await expect(guest.requestCode({ phone })).rejects.toMatchObject({ status: 400, code });
});

test('a code is texted to a country that the operator has added', async () => {
  const other = await startTestServer({ SMS_COUNTRIES: 'US, GB' });
  onTestFinished(other.stop);

  await other.guest.requestCode({ phone: '+44 7400 123456' });

  expect(other.outbox.texts).toMatchObject([{ to: '+447400123456' }]);
});

test('the address of someone who never answered is forgotten after a day', async () => {
  const email = newEmail();
  clock.set('2027-01-07T15:00:00Z');
  await guest.requestCode({ email });

  clock.set('2027-01-08T15:00:00Z');
  await server.worker.keepHouse();

  expect(await storedText(context)).not.toContain(email);
});
