import { expect, test } from 'vitest';
import { artForSeason } from './art-for-season';

test("in Lent its own art comes first, then the Triduum's, then the rest in their order", () => {
  const library = ['advent', 'triduum', null, 'lent'].map((season) => ({ season }));

  const ordered = artForSeason(library, 'lent');

  expect(ordered.map(({ season }) => season)).toEqual(['lent', 'triduum', 'advent', null]);
});
