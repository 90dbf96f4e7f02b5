import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { given, clock, stop } = await startTestServer();
afterAll(stop);

/** Three parishes in a town of their own, and a way to list their names. */
async function town(city) {
  const { api } = await given.publisher();
  const [ann, ita, odo] = await Promise.all(
    ['Ann', 'Ita', 'Odo'].map((name) => given.parish({ name, city })),
  );
  const list = (view) => api.listDirectory({ q: city, ...view });
  const names = async (view) => (await list(view)).parishes.map(({ name }) => name);

  return { ann, ita, odo, list, names };
}

test('parishes can be sorted by their members', async () => {
  const { ita, odo, list } = await town('Alderton');
  await Promise.all([given.member(ita), given.member(odo), given.member(odo)]);

  const { parishes } = await list({ sort: 'members', order: 'desc' });

  expect(parishes).toMatchObject([
    { name: 'Odo', members: 2 },
    { name: 'Ita', members: 1 },
    { name: 'Ann', members: 0 },
  ]);
});

test('by latest bulletin, a parish with only a draft comes last', async () => {
  const { ann, ita, odo, names } = await town('Birchwick');
  await given.bulletin(ita);
  clock.skipDays(7);
  await given.bulletin(odo);
  await given.draftBulletin(ann);

  expect(await names({ sort: 'bulletin', order: 'desc' })).toEqual(['Odo', 'Ita', 'Ann']);
});

test('by oldest confirmation, a parish that never confirmed comes first', async () => {
  const { ann, ita, names } = await town('Cedarholm');
  await (await given.staff(ita)).api.confirmTimes(ita.id);
  clock.skipDays(7);
  await (await given.staff(ann)).api.confirmTimes(ann.id);

  expect(await names({ sort: 'confirmation', order: 'asc' })).toEqual(['Odo', 'Ita', 'Ann']);
});

test('the list and its total can be narrowed to parishes with staff', async () => {
  const { ita, list } = await town('Dunmarrow');
  await given.staff(ita);

  expect(await list({ staff: 'with' })).toMatchObject({ parishes: [{ name: 'Ita' }], total: 1 });
});

test('the list can be narrowed to parishes without staff', async () => {
  const { ita, names } = await town('Elmsworth');
  await given.staff(ita);

  expect(await names({ staff: 'without' })).toEqual(['Ann', 'Odo']);
});
