import { traditionalWording } from '@parish/liturgy/prayers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, given, guest, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);
beforeEach(() => context.db.deleteFrom('prayerEdits').execute());

const hope = { id: 'act-of-hope', language: 'en' } as const;
const { title, text } = traditionalWording(hope.id, 'en');
const rewording = { title: 'My Hope', text: 'I hope in Thee.', artworkId: null, version: 0 };

const findHope = async () =>
  (await api.listEditablePrayers()).prayers.find(({ id }) => id === hope.id);

test('a removed prayer is listed for restoring', async () => {
  await api.removePrayer(hope);

  expect((await api.listEditablePrayers()).removed).toEqual([{ id: hope.id, title, text }]);
});

test('a restored prayer has the wording that it had when removed', async () => {
  await api.editPrayer(hope, rewording);
  await api.removePrayer(hope);

  await api.restorePrayer(hope);

  expect(await findHope()).toMatchObject({ title: 'My Hope', text: 'I hope in Thee.' });
});

test('phones stop hiding a restored prayer', async () => {
  await api.removePrayer(hope);

  await api.restorePrayer(hope);

  expect(await guest.getPrayerChanges()).toMatchObject({
    removedIds: [],
    prayers: [{ title, text }],
  });
});

test('a restored prayer has its stars', async () => {
  const { id } = await given.prayer();
  const member = await given.member(await given.parish());
  await member.api.starPrayer(id);
  await api.removePrayer({ id, language: 'en' });

  await api.restorePrayer({ id, language: 'en' });

  expect(await member.api.listStarredPrayers()).toMatchObject({ stars: [{ prayerId: id }] });
});

test('restoring again after a lost reply changes nothing', async () => {
  await api.removePrayer(hope);
  await api.restorePrayer(hope);
  const restored = await findHope();

  await api.restorePrayer(hope);

  expect(await findHope()).toEqual(restored);
});

test('a translation that never was cannot be restored', async () => {
  const { id } = await given.prayer();

  await expect(api.restorePrayer({ id, language: 'es' })).rejects.toMatchObject({ status: 404 });
});

test('a reworded prayer comes with its traditional wording', async () => {
  const { original } = await api.editPrayer(hope, rewording);

  expect(original).toEqual({ title, text });
});

test('a prayer that is returned to its traditional wording follows the prayer book again', async () => {
  const { version } = await api.editPrayer(hope, rewording);

  await api.editPrayer(hope, { title, text, artworkId: null, version });

  const edits = await context.db.selectFrom('prayerEdits').select(['title', 'text']).execute();
  expect(edits).toEqual([{ title: null, text: null }]);
});
