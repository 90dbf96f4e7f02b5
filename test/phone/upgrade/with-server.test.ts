/** @jest-environment ./test/phone/upgrade/environment.mjs */
import { createClient } from '@parish/client';
import { screen, waitFor } from '@testing-library/react-native';
import about from '../../releases/0.1.0/about.json';
import { favoritesInAccountOf, starsInAccountOf } from '../support/account';
import { pathOf } from '../support/every-route';
import { openApp } from '../support/open-app';
import { askForEmailCode } from '../support/sign-in';
import { tap, typeInto } from '../support/user';
import { phoneHolding, saved } from './released-phones';

const { url, outbox } = globalThis.upgradedServer;

function userWith(token) {
  return { api: createClient({ baseUrl: url, fetch: globalThis.nodeFetch, token: () => token }) };
}

async function openUpdatedApp(stores, route) {
  const device = await phoneHolding(stores, { apiUrl: url });

  return openApp({ device, at: pathOf(route, about) });
}

async function titlesReadBy(user) {
  const { messages } = await user.api.listInbox();

  return messages.filter(({ readAt }) => readAt !== null).map(({ title }) => title);
}

async function signInAs(email) {
  await tap('button', 'Sign in');
  await askForEmailCode(email);

  const mail = outbox.emails.findLast(({ to, subject }) => to === email && /\d{6}/.test(subject));
  await typeInto('Six-digit code', mail.subject.match(/\d{6}/)[0]);
}

test('changes that were made with no signal before an update are sent after it', async () => {
  const mary = userWith(about.tokens.staff);

  await openUpdatedApp(saved.staff, '/');

  await waitFor(async () => {
    expect(await starsInAccountOf(mary)).toContain('act-of-hope');
    expect(await titlesReadBy(mary)).toContain('Rehearsal');
    expect(await mary.api.listFavorites()).toMatchObject({
      parishes: [{ channels: { email: false } }],
    });
  });
});

test('changes that an ended session left before an update are sent at the next sign-in', async () => {
  const tom = userWith(about.tokens.member);
  await openUpdatedApp(saved.signedOut, '/profile');
  await tap('radio', 'English');

  await signInAs('tom@example.org');

  await waitFor(async () => {
    expect(await starsInAccountOf(tom)).toContain('act-of-hope');
    expect(await titlesReadBy(tom)).toContain('Rehearsal');
    expect(await favoritesInAccountOf(tom)).toEqual(['St. Brendan', 'St. Clare']);
  });
});

test('an edit of an event that was begun before an update can be saved after it', async () => {
  const { api } = userWith(about.tokens.staff);
  await openUpdatedApp(saved.staff, '/staff/[parishId]/events/[id]/edit');
  // The draft is of one piece of a split series, so the first Save merges in the series' own end.
  await tap('button', 'Save');
  await screen.findByText(/Your changes are kept above/);

  await tap('button', 'Save');

  await waitFor(async () =>
    expect(await api.getEvent(about.event.id)).toMatchObject({ title: 'Unfinished event' }),
  );
});
