import { randomUUID } from 'node:crypto';
import { createClient } from '@parish/client';

let phonesMade = 0;

export const newEmail = () => `${randomUUID()}@example.org`;

export const newPhone = () => `+1217555${String(++phonesMade).padStart(4, '0')}`;

export const withWrongCode = ({ challengeId, code }) => ({
  challengeId,
  code: String(999_999 - code).padStart(6, '0'),
});

/** Makes the requests at the same moment, and resolves to how each ended, in alphabetical order. */
export async function outcomesOf(times, request) {
  const results = await Promise.allSettled(Array.from({ length: times }, (_, n) => request(n)));
  return results.map(({ reason }) => reason?.code ?? 'ok').sort();
}

/** Asks for codes as a person does, and reads them from the outbox. */
export function codesFrom({ url, guest, outbox }) {
  const lastMailTo = (email) => outbox.emails.findLast(({ to }) => to === email);

  /** An invitation or a notice to the same address may arrive just after the code. */
  function lastCodeTo({ email, phone }) {
    const sent = email ? outbox.emails : outbox.texts;

    return sent
      .filter(({ to }) => to === (email ?? phone))
      .flatMap(({ subject, body }) => /^\d{6}/.exec(subject ?? body) ?? [])
      .at(-1);
  }

  async function askToSignIn(address) {
    const { challengeId } = await guest.requestCode(address);
    return { challengeId, code: lastCodeTo(address) };
  }

  return {
    lastMailTo,
    lastCodeTo,
    askToSignIn,

    askForLink: async (email) => {
      const proof = await askToSignIn({ email });
      const link = /http\S+/.exec(lastMailTo(email).text)[0];
      return { proof, link, linkToken: new URL(link).searchParams.get('token') };
    },

    askToAdd: async (user, address) => {
      const { challengeId } = await user.api.requestAddressCode(address);
      return { challengeId, code: lastCodeTo(address) };
    },

    signInAs: async (address) => {
      const { token, user } = await guest.signIn(await askToSignIn(address));
      return { ...user, token, api: createClient({ baseUrl: url, fetch, token: () => token }) };
    },
  };
}
