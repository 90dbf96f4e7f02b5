import { originalTexts } from '@parish/server/features/library/saints/texts/index';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const { clock, context, given, guest, stop } = await startTestServer();
afterAll(stop);
beforeEach(() => context.db.deleteFrom('saintCorrections').execute());

async function correct(id: string, changes: object) {
  const { api } = await given.publisher();

  return api.correctSaint(id, { ...(await api.getSaint(id)), ...changes });
}

test('a memorial’s readings tell of its saint', async () => {
  const { saints } = await guest.getReadings('2027-01-21');

  expect(saints).toEqual([
    {
      celebrationId: 'agnes_of_rome_virgin',
      title: 'Saint Agnes, Virgin and Martyr',
      text: expect.stringContaining('Agnes was a Roman girl'),
      isFeast: false,
    },
  ]);
});

test('a Spanish reader gets the Spanish text', async () => {
  const { saints } = await guest.getReadings('2027-01-21', { language: 'es' });

  expect(saints[0].text).toContain('Inés fue una joven romana');
});

test('each of a day’s optional memorials has its text', async () => {
  const { saints } = await guest.getReadings('2027-01-20');

  expect(saints).toMatchObject([
    { celebrationId: 'fabian_i_pope' },
    { celebrationId: 'sebastian_of_milan_martyr' },
  ]);
});

test('a run of days carries each day’s own saints', async () => {
  const { days } = await guest.listReadings({ from: '2027-01-19', to: '2027-01-21' });

  expect(days.map(({ saints }) => saints.length)).toEqual([0, 2, 1]);
});

test('a missed day’s reflection is its saint’s text', async () => {
  const { reflection } = await guest.getDevotional('2026-11-13');

  expect(reflection).toBe(originalTexts.get('frances_xavier_cabrini_virgin').en);
});

test('a missed weekday’s reflection names each of its optional saints', async () => {
  const { reflection } = await guest.getDevotional('2026-11-16');

  expect(reflection.split('\n\n')).toEqual([
    expect.stringMatching(/^Saint Margaret of Scotland\. Margaret, an English princess/),
    expect.stringMatching(/^Saint Gertrude, Virgin\. Gertrude was brought/),
  ]);
});

test('a written devotional keeps its reflection, and carries the saint beside it', async () => {
  await given.devotional('2026-11-11', { reflection: 'Share your cloak.' });

  expect(await guest.getDevotional('2026-11-11')).toMatchObject({
    reflection: 'Share your cloak.',
    saints: [{ celebrationId: 'martin_of_tours_bishop' }],
  });
});

test('the publisher starts a saint’s day from an empty reflection', async () => {
  const { api } = await given.publisher();

  expect(await api.getDevotionalStartingPoint('2027-01-21')).toMatchObject({ reflection: '' });
});

test('a correction reaches readers within half a minute, besides a CDN’s delay', async () => {
  clock.set('2027-01-07T15:00:00Z');
  await guest.getReadings('2027-01-28');
  await correct('thomas_aquinas_priest', { en: 'He taught in Paris.' });

  clock.set('2027-01-07T15:00:31Z');

  expect((await guest.getReadings('2027-01-28')).saints[0].text).toBe('He taught in Paris.');
});

test('a correction is a missed day’s reflection too', async () => {
  await correct('ambrose_of_milan_bishop', { es: 'Fue obispo de Milán.' });

  const { reflection } = await guest.getDevotional('2026-12-07', { language: 'es' });

  expect(reflection).toBe('Fue obispo de Milán.');
});

test('a correction in one language leaves the other as it was', async () => {
  await correct('agatha_of_sicily_virgin', { en: 'She died at Catania.' });

  const { saints } = await guest.getReadings('2027-02-05', { language: 'es' });

  expect(saints[0].text).toBe(originalTexts.get('agatha_of_sicily_virgin').es);
});

test('the publisher can list only the corrected texts', async () => {
  const { api } = await given.publisher();
  await correct('monica_of_hippo', { en: 'She prayed for her son.' });

  expect(await api.listSaints({ show: 'corrected' })).toMatchObject({
    saints: [{ id: 'monica_of_hippo', isCorrected: true }],
    total: 1,
  });
});

test('saving the original words restores a text', async () => {
  const { api } = await given.publisher();
  const { original } = await correct('monica_of_hippo', { en: 'She prayed for her son.' });

  await correct('monica_of_hippo', original);

  expect((await api.listSaints({ q: 'monica' })).saints).toMatchObject([{ isCorrected: false }]);
});

test('a correction does not overwrite a colleague’s', async () => {
  await correct('monica_of_hippo', { en: 'She prayed for her son.' });

  const saving = correct('monica_of_hippo', { en: 'She died at Ostia.', version: 0 });

  await expect(saving).rejects.toMatchObject({ code: 'edited_meanwhile' });
});

test('a correction that is sent again after a lost reply is accepted', async () => {
  const edit = { en: 'She prayed for her son.', version: 0 };
  await correct('monica_of_hippo', edit);

  expect(await correct('monica_of_hippo', edit)).toMatchObject({ version: 1 });
});

test('a plain weekday has no text to correct', async () => {
  const { api } = await given.publisher();

  const saving = api.correctSaint('lent_1_monday', { en: 'Fast.', es: 'Ayune.', version: 0 });

  await expect(saving).rejects.toMatchObject({ code: 'not_found' });
});

test('the publisher’s list reaches every text', async () => {
  const { api } = await given.publisher();

  expect((await api.listSaints()).total).toBe(originalTexts.size);
});

test('the celebration with the longest id can be corrected', async () => {
  const [longest] = [...originalTexts.keys()].sort((a, b) => b.length - a.length);

  expect(await correct(longest, { en: 'Corrected.' })).toMatchObject({ en: 'Corrected.' });
});
