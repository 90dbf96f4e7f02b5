import { limits } from '@parish/contract';
import { editOfArtwork } from '@parish/contract/office';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);

const prayer = { title: 'For the Harvest', text: 'Bless our fields.', artworkId: null };

async function openArtwork() {
  const { id } = await given.artwork();

  return { id, edit: editOfArtwork(await api.getArtwork(id)) };
}

async function leaveRoomForPrayers(language, room) {
  const { prayers } = await api.listEditablePrayers({ language });
  const length = limits.prayersPerLanguage - prayers.length - room;
  const rows = Array.from({ length }, (_, index) => ({ ...prayer, id: `p${index}`, language }));

  await context.db.insertInto('prayerEdits').values(rows).execute();
}

test('the second of two people to edit an artwork is told', async () => {
  const { id, edit } = await openArtwork();
  await api.saveArtwork(id, { ...edit, title: 'First' });

  await expect(api.saveArtwork(id, { ...edit, title: 'Second' })).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('an artwork saved again after a lost reply is no clash', async () => {
  const { id, edit } = await openArtwork();
  await api.saveArtwork(id, { ...edit, title: 'First', focalX: 0.35 });

  const saved = await api.saveArtwork(id, { ...edit, title: 'First', focalX: 0.35 });

  expect(saved.title).toBe('First');
});

test('a full library takes no more prayers', async () => {
  await leaveRoomForPrayers('en', 0);

  await expect(api.addPrayer({ ...prayer, language: 'en' })).rejects.toThrow('500 prayers at most');
});

test('two prayers added at once do not pass the limit', async () => {
  await leaveRoomForPrayers('es', 1);
  const add = () => api.addPrayer({ ...prayer, language: 'es' });

  await Promise.allSettled([add(), add()]);

  const { prayers } = await api.listEditablePrayers({ language: 'es' });
  expect(prayers).toHaveLength(limits.prayersPerLanguage);
});
