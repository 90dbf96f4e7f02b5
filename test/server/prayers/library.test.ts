import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { clock, context, given, guest, stop } = await startTestServer();
afterAll(stop);

const hope = { id: 'act-of-hope', language: 'en' } as const;
const newWording = { title: 'Act of Hope', text: 'I hope in Thee.', artworkId: null, version: 0 };

async function prayersAMinuteLater(language = 'en') {
  clock.set(new Date(clock.now().getTime() + 60_000).toISOString());
  const { prayers } = await guest.listPrayers({ language });

  return prayers;
}

const hopeAMinuteLater = async (language = 'en') =>
  (await prayersAMinuteLater(language)).find(({ id }) => id === hope.id);

beforeEach(async () => {
  await context.db.deleteFrom('prayerEdits').execute();
});

test('an empty database serves over a hundred prayers', async () => {
  const prayers = await prayersAMinuteLater();

  expect(prayers.length).toBeGreaterThan(100);
});

test('the alphabet begins with the four Acts', async () => {
  const prayers = await prayersAMinuteLater();

  expect(prayers.slice(0, 4).map(({ title }) => title)).toEqual([
    'Act of Contrition',
    'Act of Faith',
    'Act of Hope',
    'Act of Love',
  ]);
});

test('a prayer comes with its painting once the library has it', async () => {
  await given.artwork({ id: 'art-ordinary-return-of-the-dove-to-the-ark', title: 'The Dove' });

  expect(await hopeAMinuteLater()).toMatchObject({ artwork: { title: 'The Dove' } });
});

test('an edit replaces the wording in its own language only', async () => {
  const { api } = await given.publisher();

  await api.editPrayer(hope, newWording);

  expect(await hopeAMinuteLater()).toMatchObject({ text: 'I hope in Thee.' });
  expect((await hopeAMinuteLater('es')).text).toMatch(/^Dios mío/);
});

test('an edit from an older version is refused', async () => {
  const { api } = await given.publisher();
  await api.editPrayer(hope, newWording);

  await expect(api.editPrayer(hope, newWording)).rejects.toMatchObject({
    code: 'edited_meanwhile',
  });
});

test('the publisher’s list has the version to edit from', async () => {
  const { api } = await given.publisher();
  await api.editPrayer(hope, newWording);
  const { prayers } = await api.listEditablePrayers();
  const { version } = prayers.find(({ id }) => id === hope.id);

  expect(await api.editPrayer(hope, { ...newWording, version })).toMatchObject({ version: 2 });
});

test('an added prayer takes its place in the alphabet', async () => {
  const { api } = await given.publisher();

  await api.addPrayer({ ...newWording, language: 'en', title: 'The Abbot’s Prayer' });

  expect((await prayersAMinuteLater())[0].title).toBe('The Abbot’s Prayer');
});

test('a removed prayer is no longer served', async () => {
  const { api } = await given.publisher();

  await api.removePrayer(hope);

  expect(await hopeAMinuteLater()).toBeUndefined();
});

test('a removed prayer can be added again under its id', async () => {
  const { api } = await given.publisher();
  await api.removePrayer(hope);

  await api.addPrayer({ ...hope, ...newWording });

  expect(await hopeAMinuteLater()).toMatchObject({ text: 'I hope in Thee.' });
});

test('a prayer that is added again after a lost reply is the same prayer', async () => {
  const { api } = await given.publisher();
  const prayer = { ...newWording, id: randomUUID(), language: 'en', title: 'For Rain' };
  const first = await api.addPrayer(prayer);

  expect(await api.addPrayer(prayer)).toEqual(first);
});

test('adding never overwrites a prayer', async () => {
  const { api } = await given.publisher();

  await expect(api.addPrayer({ ...hope, ...newWording })).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('a translation shares its prayer’s id', async () => {
  const { api } = await given.publisher();
  const { id } = await given.prayer();

  await api.addPrayer({ ...newWording, id, language: 'es', title: 'Por la parroquia' });

  expect(await prayersAMinuteLater('es')).toContainEqual(
    expect.objectContaining({ id, title: 'Por la parroquia' }),
  );
});

test('a painting that is not in the library is refused', async () => {
  const { api } = await given.publisher();

  const editing = api.editPrayer(hope, { ...newWording, artworkId: 'unknown' });

  await expect(editing).rejects.toMatchObject({ code: 'bad_input' });
});

test('the publisher chooses a prayer’s occasions', async () => {
  const { api } = await given.publisher();

  await api.editPrayer(hope, { ...newWording, occasions: ['need', 'sick'] });

  expect((await hopeAMinuteLater()).occasions).toEqual(['need', 'sick']);
});

test('the publisher can take a prayer out of every occasion', async () => {
  const { api } = await given.publisher();

  await api.editPrayer(hope, { ...newWording, occasions: [] });

  expect((await hopeAMinuteLater()).occasions).toEqual([]);
});

test('an edit that names no occasions keeps the traditional ones', async () => {
  const { api } = await given.publisher();

  await api.editPrayer(hope, newWording);

  expect((await hopeAMinuteLater()).occasions).toEqual(['essentials', 'morning']);
});

test('a second edit that names no occasions keeps those of the first', async () => {
  const { api } = await given.publisher();
  await api.editPrayer(hope, { ...newWording, occasions: ['need'] });

  await api.editPrayer(hope, { ...newWording, version: 1 });

  expect((await hopeAMinuteLater()).occasions).toEqual(['need']);
});
