import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { codesFrom } from './codes';

const server = await startTestServer();
const { url, clock, context, given } = server;
const { signInAs } = codesFrom(server);
afterAll(server.stop);

const signedOut = { status: 401, code: 'signed_out' };

const register = ({ api }, token) => api.registerDevice({ token, platform: 'ios', parishIds: [] });

const rowsOf = (table, { id }) =>
  context.db.selectFrom(table).selectAll().where('userId', '=', id).execute();

test('a token is of no use after sign-out', async () => {
  const { api } = await given.user();

  await api.signOut();

  await expect(api.getMe()).rejects.toMatchObject(signedOut);
});

test('signing out ends pushes to that device and to no other', async () => {
  const onPhone = await given.user();
  const onTablet = await signInAs({ email: onPhone.email });
  await register(onPhone, 'phone');
  await register(onTablet, 'tablet');

  await onPhone.api.signOut();

  expect(await rowsOf('devices', onPhone)).toMatchObject([{ token: 'tablet' }]);
});

test("signing out everywhere else ends the account's other sessions", async () => {
  const onPhone = await given.user();
  const onTablet = await signInAs({ email: onPhone.email });

  await onPhone.api.signOutElsewhere();

  await expect(onTablet.api.getMe()).rejects.toMatchObject(signedOut);
});

test('after signing out everywhere else, only this device gets pushes', async () => {
  const onPhone = await given.user();
  const onTablet = await signInAs({ email: onPhone.email });
  await register(onPhone, 'kept-phone');
  await register(onTablet, 'lost-tablet');

  await onPhone.api.signOutElsewhere();

  expect(await rowsOf('devices', onPhone)).toMatchObject([{ token: 'kept-phone' }]);
});

test('signing out everywhere else leaves other people signed in', async () => {
  const [mother, son] = [await given.user(), await given.user()];

  await mother.api.signOutElsewhere();

  expect(await son.api.getMe()).toMatchObject({ id: son.id });
});

test('a phone that changes hands gets the pushes of its new owner only', async () => {
  const [mother, son] = [await given.user(), await given.user()];
  await register(mother, 'handed-down');

  await register(son, 'handed-down');

  expect(await rowsOf('devices', mother)).toEqual([]);
  expect(await rowsOf('devices', son)).toMatchObject([{ token: 'handed-down' }]);
});

test('an account keeps ten devices at most', async () => {
  const user = await given.user();

  for (let n = 0; n < 11; n++) await register(user, `device-${n}`);

  expect(await rowsOf('devices', user)).toHaveLength(10);
});

test('someone who opens the app each Christmas stays signed in', async () => {
  clock.set('2027-12-24T15:00:00Z');
  const { id, api } = await given.user();
  clock.set('2028-12-25T15:00:00Z');
  await api.getMe();

  clock.set('2029-12-25T15:00:00Z');

  expect(await api.getMe()).toMatchObject({ id });
});

test('a session ends after 400 days without use', async () => {
  clock.set('2027-01-01T15:00:00Z');
  const { api } = await given.user();

  clock.set('2028-02-05T15:00:00Z');

  await expect(api.getMe()).rejects.toMatchObject(signedOut);
});

test('requests within a day do not write to the session', async () => {
  clock.set('2027-01-07T08:00:00Z');
  const user = await given.user();
  const before = await rowsOf('sessions', user);

  clock.set('2027-01-07T20:00:00Z');
  await user.api.getMe();

  expect(await rowsOf('sessions', user)).toEqual(before);
});

test('no cache may keep a private reply', async () => {
  const { token } = await given.user();

  const reply = await fetch(`${url}/v1/me`, { headers: { authorization: `Bearer ${token}` } });

  expect(reply.headers.get('cache-control')).toBe('no-store');
});

test('a phone that is told its session has expired gets no more pushes', async () => {
  clock.set('2027-01-01T15:00:00Z');
  const user = await given.user();
  await register(user, 'long-unused');
  clock.set('2028-02-05T15:00:00Z');

  await expect(user.api.getMe()).rejects.toMatchObject(signedOut);

  expect(await rowsOf('devices', user)).toEqual([]);
});
