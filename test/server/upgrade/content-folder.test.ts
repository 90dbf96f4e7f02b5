import { removeArtwork } from '@parish/server/features/library/art/edit-library';
import { imageIdFor } from '@parish/server/features/library/images/prepare-image';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { readReleasedRows, startUpgradedServer } from '../../support/upgraded-server';
import { loadShelf } from '../content/shelf';

const scanOf = (background) =>
  sharp({ create: { width: 60, height: 60, channels: 3, background } })
    .jpeg()
    .toBuffer();
const scans = {
  edited: await scanOf('red'),
  untouched: await scanOf('green'),
  removed: await scanOf('blue'),
  unwanted: await scanOf('black'),
};
const imageOf = (name) => sql.lit(imageIdFor(null, scans[name]));

const releasedRows = sql`
  ${await readReleasedRows()};

  insert into public.images (id, width, height, thumbhash, focal_x, focal_y, created_at, last_used_at)
  select id, 60, 60, '', 0.5, 0.3, now(), now()
  from unnest(array[${sql.join(Object.keys(scans).map(imageOf))}]) as id;

  insert into public.artworks (id, kind, title, artist, credit, image_id, version) values
    ('art-edited', 'art', 'Her title', 'Giotto', 'Giotto.', ${imageOf('edited')}, 2),
    ('art-untouched', 'art', 'Old title', 'Giotto', 'Giotto.', ${imageOf('untouched')}, 1),
    ('art-unwanted', 'art', 'Old title', 'Giotto', 'Giotto.', ${imageOf('unwanted')}, 1);
`;

const { context, guest, stop } = await startUpgradedServer(releasedRows);
afterAll(stop);

async function titleAfterLoading(name, scan = scans[name]) {
  const file = `${name}.jpg`;
  await loadShelf(context, [{ file, title: 'New title', artist: 'Giotto' }], { [file]: scan });

  const { artworks } = await guest.listArt();
  return artworks.find(({ id }) => id === `art-${name}`)?.title;
}

test('a painting that was edited before an upgrade keeps its edit', async () => {
  expect(await titleAfterLoading('edited')).toBe('Her title');
});

test('a painting that was never edited follows the manifest after an upgrade', async () => {
  expect(await titleAfterLoading('untouched')).toBe('New title');
});

test('a painting that was removed before an upgrade stays out', async () => {
  expect(await titleAfterLoading('removed')).toBeUndefined();
});

test('a painting that was removed between an upgrade and the next load stays out', async () => {
  await removeArtwork(context, 'art-unwanted');

  expect(await titleAfterLoading('unwanted')).toBeUndefined();
});

test('a painting that is new to the folder is loaded after an upgrade', async () => {
  expect(await titleAfterLoading('new', await scanOf('white'))).toBe('New title');
});
