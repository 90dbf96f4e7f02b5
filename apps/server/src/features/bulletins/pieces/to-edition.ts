import { checkMayFit, fitBlocks } from './fit-blocks';
import { guessMasthead, type Publisher, withoutMasthead } from './masthead';
import type { Piece } from './pieces';
import { toBlocks } from './to-blocks';

export function toEdition(pieces: Piece[], publisher: Publisher) {
  checkMayFit(pieces);

  const masthead = guessMasthead(pieces, publisher);
  const blocks = fitBlocks(toBlocks(withoutMasthead(pieces, masthead)));

  return { title: masthead.title, editionDate: masthead.editionDate, blocks };
}
