import { limits } from '@parish/contract';
import { editOfArtwork } from '@parish/contract/office';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/test-server';

const { context, given, stop } = await startTestServer();
const { api } = await given.publisher();
afterAll(stop);

/** Gives the edit that would save `art-0` as it is. */
async function givenCovers(length) {
  const { title, artist, credit, picture } = await given.artwork({ kind: 'photo' });
  const cover = { kind: 'art', title, artist, credit, imageId: picture.id };
  const covers = Array.from({ length }, (_, index) => ({ ...cover, id: `art-${index}` }));

  await context.db.deleteFrom('artworks').execute();
  await context.db.insertInto('artworks').values(covers).execute();

  return editOfArtwork(await api.getArtwork('art-0'));
}

test('of two covers added at once to the last place, one is refused', async () => {
  const edit = await givenCovers(limits.artworksPerKind - 1);
  const add = (id) =>
    api.saveArtwork(id, edit).then(
      () => 'added',
      ({ message }) => message,
    );

  const outcomes = await Promise.all([add('mine'), add('yours')]);

  expect(outcomes.sort()).toEqual(['The library holds 2000 paintings at most', 'added']);
});

test('a cover in a full library can still be changed', async () => {
  const edit = await givenCovers(limits.artworksPerKind);

  const saved = await api.saveArtwork('art-0', { ...edit, title: 'The Visitation' });

  expect(saved.title).toBe('The Visitation');
});

test('photographs have room of their own', async () => {
  const edit = await givenCovers(limits.artworksPerKind);

  expect(await api.saveArtwork('dawn', { ...edit, kind: 'photo' })).toMatchObject({ id: 'dawn' });
});
