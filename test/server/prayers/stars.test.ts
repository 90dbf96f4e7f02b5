import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { codesFrom, newPhone } from '../accounts/codes';

const server = await startTestServer();
const { context, given } = server;
afterAll(server.stop);

async function starsOf({ api }) {
  const { stars } = await api.listStarredPrayers();

  return stars.map(({ prayerId }) => prayerId);
}

test('starring again keeps one star, in its place', async () => {
  const user = await given.user();
  await user.api.starPrayer('rosary');
  await user.api.starPrayer('angelus');

  await user.api.starPrayer('rosary');

  expect(await starsOf(user)).toEqual(['rosary', 'angelus']);
});

test('unstarring takes off only one’s own star', async () => {
  const user = await given.user();
  const other = await given.user();
  await user.api.starPrayer('rosary');
  await other.api.starPrayer('rosary');

  await user.api.unstarPrayer('rosary');

  expect([await starsOf(user), await starsOf(other)]).toEqual([[], ['rosary']]);
});

test('an unknown prayer cannot be starred', async () => {
  const { api } = await given.user();

  await expect(api.starPrayer('unknown')).rejects.toMatchObject({ code: 'not_found' });
});

test('stars follow an account that is folded into another', async () => {
  const other = await given.user();
  await other.api.starPrayer('rosary');
  const user = await given.user({ email: null, phone: newPhone() });
  const proof = await codesFrom(server).askToAdd(user, { email: other.email });

  await user.api.verifyAddress({ ...proof, fold: true });

  expect(await starsOf(user)).toEqual(['rosary']);
});

test('deleting an account erases its stars', async () => {
  const user = await given.user();
  await user.api.starPrayer('rosary');

  await user.api.deleteMe();

  const left = context.db.selectFrom('starredPrayers').selectAll().where('userId', '=', user.id);
  expect(await left.execute()).toEqual([]);
});
