import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { clock, given, guest, stop } = await startTestServer();
afterAll(stop);

const en = {
  theme: 'Peace',
  scripture: 'Peace be with you.',
  citation: 'Jn 20:19',
  reflection: 'Receive it.',
};
const firstSave = { en, es: null, photoId: null, version: 0 };

test('a devotional is served as the publisher saved it', async () => {
  const { api } = await given.publisher();
  const photo = await given.artwork({ kind: 'photo', season: 'lent' });

  await api.saveDevotional('2027-01-07', { ...firstSave, photoId: photo.id });

  expect(await guest.getDevotional('2027-01-07')).toMatchObject({
    ...en,
    date: '2027-01-07',
    photoUrl: photo.imageUrl,
  });
});

test('a Spanish reader gets the Spanish version', async () => {
  await given.devotional('2027-01-06', { es: { ...en, theme: 'Paz' } });

  expect(await guest.getDevotional('2027-01-06', { language: 'es' })).toMatchObject({
    theme: 'Paz',
    language: 'es',
  });
});

test('without a Spanish version, the English shows', async () => {
  await given.devotional('2027-01-05', { theme: 'Peace' });

  expect(await guest.getDevotional('2027-01-05', { language: 'es' })).toMatchObject({
    theme: 'Peace',
    language: 'en',
  });
});

test('a devotional is hidden a second before its date begins at UTC+14', async () => {
  await given.devotional('2027-01-09');
  clock.set('2027-01-08T09:59:59Z');

  await expect(guest.getDevotional('2027-01-09')).rejects.toMatchObject({ status: 404 });
});

test('a devotional shows as its date begins at UTC+14', async () => {
  await given.devotional('2027-01-10', { theme: 'Beloved' });
  clock.set('2027-01-09T10:00:00Z');

  expect(await guest.getDevotional('2027-01-10')).toMatchObject({ theme: 'Beloved' });
});

test('a missed day has its celebration and a line of its scripture', async () => {
  expect(await guest.getDevotional('2026-04-05')).toMatchObject({
    theme: expect.stringContaining('Easter'),
    scripture: expect.stringContaining('This is the day'),
    citation: 'Ps 118:24',
  });
});

test('a missed day has a photograph of its season', async () => {
  await given.artwork({ kind: 'photo', season: null });
  const advent = await given.artwork({ kind: 'photo', season: 'advent' });

  expect(await guest.getDevotional('2026-12-10')).toMatchObject({ photoUrl: advent.imageUrl });
});

test('the publisher lists a range of days, future ones included', async () => {
  const { api } = await given.publisher();
  await given.devotional('2027-06-30');
  await given.devotional('2027-07-01');

  const { devotionals } = await api.listDevotionals({ from: '2027-06-01', to: '2027-06-30' });

  expect(devotionals).toMatchObject([{ date: '2027-06-30', version: 1 }]);
});

test('the publisher gets a starting point for a future day', async () => {
  const { api } = await given.publisher();

  expect(await api.getDevotionalStartingPoint('2027-03-28')).toMatchObject({
    celebration: expect.stringContaining('Easter'),
    citation: 'Ps 118:24',
  });
});

test.each([0, 1])(
  'a save from version %i is refused once there is a version 2',
  async (version) => {
    const { api } = await given.publisher();
    await given.devotional('2027-08-01');
    await api.saveDevotional('2027-08-01', { ...firstSave, version: 1 });

    const saving = api.saveDevotional('2027-08-01', { ...firstSave, version });

    await expect(saving).rejects.toMatchObject({ code: 'edited_meanwhile' });
  },
);

test('a deleted devotional leaves a missed day', async () => {
  const { api } = await given.publisher();
  await given.devotional('2026-12-02');

  await api.deleteDevotional('2026-12-02');

  expect(await guest.getDevotional('2026-12-02')).toMatchObject({ reflection: '' });
});
