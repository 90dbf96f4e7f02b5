import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { clock, context, given, guest, stop } = await startTestServer();
afterAll(stop);

const hope = { id: 'act-of-hope', language: 'en' } as const;

function changesAMinuteLater(language = 'en') {
  clock.set(new Date(clock.now().getTime() + 60_000).toISOString());

  return guest.getPrayerChanges({ language });
}

beforeEach(async () => {
  await context.db.deleteFrom('prayerEdits').execute();
});

test('an untouched library sends a phone no prayer', async () => {
  expect(await changesAMinuteLater()).toMatchObject({ prayers: [], removedIds: [] });
});

test('a phone is sent the prayers that were edited or added', async () => {
  const { api } = await given.publisher();
  await api.editPrayer(hope, { title: 'Hope', text: 'I hope.', artworkId: null, version: 0 });
  await given.prayer({ title: 'For Our Parish' });

  const { prayers } = await changesAMinuteLater();

  expect(prayers.map(({ title }) => title)).toEqual(['For Our Parish', 'Hope']);
});

test('a phone is told of a removal in its own language only', async () => {
  const { api } = await given.publisher();

  await api.removePrayer(hope);

  expect((await changesAMinuteLater()).removedIds).toEqual([hope.id]);
  expect((await changesAMinuteLater('es')).removedIds).toEqual([]);
});

test('a phone is sent only the paintings that the app names', async () => {
  await given.artwork({ id: 'art-advent-annunciation', title: 'The Annunciation' });
  await given.artwork({ title: 'A Bulletin’s Cover' });

  const { paintings } = await changesAMinuteLater();

  expect(paintings.map(({ title }) => title)).toEqual(['The Annunciation']);
});
