import { checkMayFit, fitBlocks } from './fit-blocks';
import { guessMasthead, withoutMasthead } from './masthead';
import type { Piece } from './pieces';
import { toBlocks } from './to-blocks';

export function toEdition(pieces: Piece[], parishName: string) {
  checkMayFit(pieces);

  const masthead = guessMasthead(pieces, parishName);
  const blocks = fitBlocks(toBlocks(withoutMasthead(pieces, masthead)));

  return { title: masthead.title, editionDate: masthead.editionDate, blocks };
}
