import { createClient } from '@parish/client';
import { addPublisherCommand } from '@parish/server/commands/publishers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { codesFrom, newEmail, newPhone, outcomesOf, withWrongCode } from './codes';

const email = 'reviewer@parish.invalid';
const code = '271828';

const server = await startTestServer({ REVIEWER_CODE: code });
const { url, clock, context, given, guest } = server;
const { askToAdd, lastMailTo } = codesFrom(server);
afterAll(server.stop);

// The tests share one address, whose limits last a day.
beforeEach(() => clock.skipDays(2));

const proofFor = async (address) => ({ ...(await guest.requestCode({ email: address })), code });

test('a reviewer signs in with the operator’s code, and no mail is sent', async () => {
  const { user } = await guest.signIn(await proofFor(email));

  expect(user).toMatchObject({ email, isPublisher: false });
  expect(lastMailTo(email)).toBeUndefined();
});

test('the code signs in no other address', async () => {
  const proof = await proofFor(newEmail());

  await expect(guest.signIn(proof)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('twenty wrong guesses lock even the right code', async () => {
  for (let asked = 0; asked < 4; asked++) {
    const guess = withWrongCode(await proofFor(email));
    await outcomesOf(5, () => guest.signIn(guess));
  }

  const signingIn = guest.signIn(await proofFor(email));

  await expect(signingIn).rejects.toMatchObject({ code: 'too_many_wrong_codes' });
});

test('the code does not add the reviewer’s address to someone’s account', async () => {
  const { api } = await given.user();
  const { challengeId } = await api.requestAddressCode({ email });

  const adding = api.verifyAddress({ challengeId, code });

  await expect(adding).rejects.toMatchObject({ code: 'wrong_code' });
});

test('the reviewer’s account takes nobody’s phone', async () => {
  const { token } = await guest.signIn(await proofFor(email));
  const api = createClient({ baseUrl: url, fetch, token: () => token });

  const adding = api.verifyAddress(await askToAdd({ api }, { phone: newPhone() }));

  await expect(adding).rejects.toMatchObject({ code: 'not_permitted' });
});

test('the reviewer cannot be made a publisher', async () => {
  await expect(addPublisherCommand.run(context, email)).rejects.toMatchObject({
    code: 'not_permitted',
  });
});
