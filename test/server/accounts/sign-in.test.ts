import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { codesFrom, newEmail, newPhone, outcomesOf, withWrongCode } from './codes';
import { storedText } from './stored-text';

const server = await startTestServer();
const { url, context, clock, given, guest, logLines, outbox } = server;
const { askForLink, askToAdd, askToSignIn, lastCodeTo, lastMailTo, signInAs } = codesFrom(server);
afterAll(server.stop);

const expired = { status: 400, code: 'code_expired' };

test('the code in an email signs its owner in', async () => {
  const email = newEmail();

  const { api } = await signInAs({ email });

  expect(await api.getMe()).toMatchObject({ email, phone: null, phoneVerified: false });
});

test('the app stores’ reviewer has no fixed code unless the operator sets one', async () => {
  const { code } = await askToSignIn({ email: 'reviewer@parish.invalid' });

  expect(lastMailTo('reviewer@parish.invalid').subject).toContain(code);
});

test('the code in a text signs its owner in, with the phone verified', async () => {
  const phone = newPhone();

  expect(await signInAs({ phone })).toMatchObject({ email: null, phone, phoneVerified: true });
});

test('a link that a mail scanner has opened twice still signs its owner in', async () => {
  const email = newEmail();
  const { link, linkToken } = await askForLink(email);
  await fetch(link);
  await fetch(link);

  expect(await guest.signIn({ linkToken })).toMatchObject({ user: { email } });
});

test("a link's page has nothing that a scanner with scripts would run", async () => {
  const { link } = await askForLink(newEmail());

  const page = await (await fetch(link)).text();

  expect(page).not.toMatch(/<script|http-equiv/);
});

test('a code works once, also when several redeem it at the same moment', async () => {
  const proof = await askToSignIn({ email: newEmail() });

  const outcomes = await outcomesOf(3, () => guest.signIn(proof));

  expect(outcomes).toEqual(['code_expired', 'code_expired', 'ok']);
});

test('a link works once, also when several redeem it at the same moment', async () => {
  const { linkToken } = await askForLink(newEmail());

  const outcomes = await outcomesOf(3, () => guest.signIn({ linkToken }));

  expect(outcomes).toEqual(['code_expired', 'code_expired', 'ok']);
});

test("using an email's code spends its link too", async () => {
  const { proof, linkToken } = await askForLink(newEmail());
  await guest.signIn(proof);

  await expect(guest.signIn({ linkToken })).rejects.toMatchObject(expired);
});

test('a code works to the last second of its ten minutes', async () => {
  clock.set('2027-01-07T15:00:00Z');
  const proof = await askToSignIn({ email: newEmail() });

  clock.set('2027-01-07T15:09:59Z');

  expect(await guest.signIn(proof)).toHaveProperty('token');
});

test('a code does not work after ten minutes', async () => {
  clock.set('2027-01-07T15:00:00Z');
  const proof = await askToSignIn({ email: newEmail() });

  clock.set('2027-01-07T15:10:00Z');

  await expect(guest.signIn(proof)).rejects.toMatchObject(expired);
});

test('a link does not work after ten minutes', async () => {
  clock.set('2027-01-07T15:00:00Z');
  const { linkToken } = await askForLink(newEmail());

  clock.set('2027-01-07T15:10:00Z');

  await expect(guest.signIn({ linkToken })).rejects.toMatchObject(expired);
});

test('a code for adding an address signs nobody in', async () => {
  const proof = await askToAdd(await given.user(), { phone: newPhone() });

  await expect(guest.signIn(proof)).rejects.toMatchObject(expired);
});

test('neither a code nor its link is stored as it was sent', async () => {
  const { proof, linkToken } = await askForLink(newEmail());

  const stored = await storedText(context);

  expect(stored).toContain(proof.challengeId);
  expect(stored).not.toMatch(new RegExp(`\\b${proof.code}\\b|${linkToken}`));
});

test("a session's token is not stored as it was given", async () => {
  const { token } = await signInAs({ email: newEmail() });

  expect(await storedText(context)).not.toContain(token);
});

test("a stored code cannot be checked without the server's key", async () => {
  const other = await startTestServer();
  onTestFinished(other.stop);
  const proof = await codesFrom(other).askToSignIn({ email: newEmail() });

  other.settings.SECRET_KEY = 'another key';

  await expect(other.guest.signIn(proof)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('the reply is the same for a known and an unknown address', async () => {
  const replyTo = async (email) => {
    const response = await fetch(`${url}/v1/auth/challenges`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email }),
    });
    const body = (await response.text()).replace(/[\da-f-]{36}/, 'id');
    return { status: response.status, headers: [...response.headers.keys()], body };
  };
  const known = await given.user();

  expect(await replyTo(known.email)).toEqual(await replyTo(newEmail()));
});

test.each([
  [{ email: '  Ann.OConnor@Example.ORG ' }, { email: 'ann.oconnor@example.org' }],
  [{ phone: '(312) 555-0142' }, { phone: '+13125550142' }],
  [{ phone: '1.312.555.0143' }, { phone: '+13125550143' }],
  [{ phone: '\u202A+1 312 555\u20110144\u202C' }, { phone: '+13125550144' }],
])('%o makes no second account beside %o', async (typed, stored) => {
  const { id } = await given.user(stored);
  const { challengeId } = await guest.requestCode(typed);

  const { user } = await guest.signIn({ challengeId, code: lastCodeTo(stored) });

  expect(user.id).toBe(id);
});

test('a code that is asked for in Spanish is mailed in Spanish', async () => {
  const email = newEmail();

  await guest.requestCode({ email, language: 'es' });

  expect(lastMailTo(email).subject).toContain('es su código');
});

test("a first sign-in sets the account's language", async () => {
  expect(await signInAs({ email: newEmail(), language: 'es' })).toMatchObject({ language: 'es' });
});

test('a later sign-in leaves the chosen language alone', async () => {
  const { email } = await given.user({ language: 'es' });

  expect(await signInAs({ email, language: 'en' })).toMatchObject({ language: 'es' });
});

test('an address that the mail server refuses is reported', async () => {
  const email = newEmail();
  outbox.refuse(email);

  await expect(guest.requestCode({ email })).rejects.toMatchObject({ code: 'address_refused' });
});

test('while the SMS provider is away, the person is told to try again', async () => {
  const phone = newPhone();
  outbox.defer(phone);

  await expect(guest.requestCode({ phone })).rejects.toMatchObject({ code: 'unavailable' });
});

test('a server without SMS says so', async () => {
  const other = await startTestServer({}, { sms: false });
  onTestFinished(other.stop);

  const asking = other.guest.requestCode({ phone: newPhone() });

  await expect(asking).rejects.toMatchObject({ code: 'channel_off' });
});

test('no code, token or address reaches the log', async () => {
  const { proof, link, linkToken } = await askForLink(newEmail());
  await fetch(link);
  await outcomesOf(1, () => guest.signIn(withWrongCode(proof)));
  const { token } = await signInAs({ phone: '+13125550199' });
  outbox.refuse('nobody@example.org');
  await outcomesOf(1, () => guest.requestCode({ email: 'nobody@example.org' }));

  const secrets = [`\\b${proof.code}\\b`, linkToken, token, '3125550199', '@example.org'];

  expect(logLines.join()).not.toMatch(new RegExp(secrets.join('|')));
});
