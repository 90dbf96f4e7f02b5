import { randomUUID } from 'node:crypto';
import { editOfArtwork } from '@parish/contract/office';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { loadShelf } from './shelf';

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);

async function givenLoadedPainting() {
  const name = randomUUID();
  const id = `art-${name}`;
  const row = { file: `${name}.jpg`, title: 'The Magi', artist: 'Giotto', season: 'christmas' };
  const scan = await given.photo();

  function load(changes = {}, bytes = scan) {
    const changed = { ...row, ...changes };

    return loadShelf(context, [changed], { [changed.file]: bytes });
  }
  const read = () => api.getArtwork(id);
  const edit = async (fields) => api.saveArtwork(id, { ...editOfArtwork(await read()), ...fields });

  await load();
  return { id, load, read, edit };
}

test('an edited field stays, while a changed manifest updates the others', async () => {
  const painting = await givenLoadedPainting();
  await painting.edit({ title: 'Epiphany' });

  await painting.load({ title: 'The Kings', artist: 'Giotto di Bondone' });

  expect(await painting.read()).toMatchObject({ title: 'Epiphany', artist: 'Giotto di Bondone' });
});

test('a field that the publisher emptied stays empty through two loads', async () => {
  const painting = await givenLoadedPainting();
  await painting.edit({ season: null });

  await painting.load();
  await painting.load({ season: 'advent' });

  expect(await painting.read()).toMatchObject({ season: null });
});

test('a replaced picture stays, with its focal point', async () => {
  const painting = await givenLoadedPainting();
  const { id } = await api.uploadLibraryPicture(new Blob([await given.photo()]));
  const { picture } = await painting.edit({ imageId: id });

  await painting.load({ focal_y: 0.9 }, await given.photo());

  expect(await painting.read()).toMatchObject({ picture });
});

test('a moved focal point stays on a better scan', async () => {
  const painting = await givenLoadedPainting();
  await painting.edit({ focalY: 0.7 });

  await painting.load({}, await given.photo({ width: 600 }));

  expect(await painting.read()).toMatchObject({ picture: { width: 600, focalY: 0.7 } });
});

test('the load names what it kept', async () => {
  const painting = await givenLoadedPainting();
  await painting.edit({ title: 'Epiphany' });

  expect(await painting.load()).toContain(`${painting.id}: kept the office's title`);
});

test('a load that changes nothing does not refuse an open editor', async () => {
  const painting = await givenLoadedPainting();
  const opened = editOfArtwork(await painting.read());

  await painting.load();

  expect(await api.saveArtwork(painting.id, { ...opened, title: 'Epiphany' })).toMatchObject({
    title: 'Epiphany',
  });
});

test('a removed painting stays out, even with a better scan', async () => {
  const painting = await givenLoadedPainting();
  await api.removeArtwork(painting.id);

  await painting.load({}, await given.photo());

  await expect(painting.read()).rejects.toMatchObject({ status: 404 });
});

test('a removed painting comes back under a new file name', async () => {
  const painting = await givenLoadedPainting();
  await api.removeArtwork(painting.id);

  await painting.load({ file: 'magi-again.jpg' });

  expect(await api.getArtwork('art-magi-again')).toMatchObject({ title: 'The Magi' });
});
