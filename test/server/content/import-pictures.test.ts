import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestServer } from '../../support/test-server';
import { loadShelf } from './shelf';

const { context, given, guest, stop } = await startTestServer();
afterAll(stop);
beforeEach(async () => {
  await given.noParishes();
  await context.db.deleteFrom('artworks').execute();
  await context.db.deleteFrom('loadedArtworks').execute();
});

const tall = await given.photo({ width: 60, height: 90 });
const magi = { file: 'magi.jpg', title: 'The Magi', artist: 'Giotto' };

function importShelf(rows, { shelf = 'art', files = { 'magi.jpg': tall } } = {}) {
  return loadShelf(context, rows, files, shelf);
}

const library = async (kind) => (await guest.listArt({ kind })).artworks;

test('a painting enters the library with its season and credit', async () => {
  const source_page = 'https://commons.wikimedia.org/wiki/File:Magi.jpg';

  await importShelf([
    { ...magi, year: '1305', licence: 'Public domain', season: 'Christmas', source_page },
  ]);

  expect(await library('art')).toMatchObject([
    {
      id: 'art-magi',
      season: 'christmas',
      credit: 'The Magi, Giotto, 1305. Public domain, via Wikimedia Commons.',
    },
  ]);
});

test('photographs are kept apart from the covers', async () => {
  await importShelf([{ file: 'magi.jpg', title: 'Dawn', photographer: 'Ana' }], {
    shelf: 'photos',
  });

  expect([await library('art'), await library('photo')]).toMatchObject([[], [{ artist: 'Ana' }]]);
});

test('a tall picture is cropped towards its top', async () => {
  await importShelf([magi]);

  expect(await library('art')).toMatchObject([{ picture: { focalX: 0.5, focalY: 0.15 } }]);
});

test('the manifest can move the focal point of a picture that is already loaded', async () => {
  await importShelf([magi]);

  await importShelf([{ ...magi, focal_x: 0, focal_y: 0.8 }]);

  expect(await library('art')).toMatchObject([{ picture: { focalX: 0, focalY: 0.8 } }]);
});

test('headings may be written as ordinary words', async () => {
  await importShelf([{ ...magi, 'Focal Y': 0.8, License: 'CC0' }]);

  expect(await library('art')).toMatchObject([
    { credit: 'The Magi, Giotto. CC0.', picture: { focalY: 0.8 } },
  ]);
});

test('an unchanged file is not stored again', async () => {
  await importShelf([magi]);
  const put = vi.spyOn(context.imageStore, 'put');

  await importShelf([magi]);

  expect(put).not.toHaveBeenCalled();
});

test('a better scan replaces the cover of editions that use it', async () => {
  await importShelf([magi]);
  const { id } = await given.bulletin(await given.parish(), { coverArtId: 'art-magi' });

  await importShelf([magi], { files: { 'magi.jpg': await given.photo({ width: 600 }) } });

  expect((await guest.getBulletin(id)).cover.picture.width).toBe(600);
});

test.each([
  ['Row 3: season must be one of', { file: 'b.jpg', season: 'summer' }],
  ['Row 3: focal_y must be a number from 0 to 1', { file: 'b.jpg', focal_y: '30%' }],
  ['Row 3: artist is required', { file: 'b.jpg', artist: '' }],
  ['Row 3: file must be the name of a file in this folder', { file: '../b.jpg' }],
  ["Row 3: magi.png has the name of an earlier row's file", { file: 'magi.png' }],
  ['b.jpg is missing', { file: 'b.jpg' }],
])('a manifest is refused with "%s"', async (message, cells) => {
  const row = { ...magi, season: '', focal_y: '' };

  await expect(importShelf([row, { ...row, ...cells }])).rejects.toThrow(message);
});

test('one damaged picture keeps the whole folder out of the library', async () => {
  const files = { 'magi.jpg': tall, 'b.jpg': 'no picture' };

  const importing = importShelf([magi, { ...magi, file: 'b.jpg' }], { files });

  await expect(importing).rejects.toThrow('b.jpg: The file is damaged');
  expect(await library('art')).toEqual([]);
});
