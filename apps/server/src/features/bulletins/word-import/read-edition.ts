import { checkMayFit, fitBlocks } from './fit-blocks';
import { guessMasthead, withoutMasthead } from './masthead';
import { readDocument } from './read-document';
import { toBlocks } from './to-blocks';
import type { WordFile } from './word-file';

export function readEdition(file: WordFile, parishName: string) {
  const pieces = readDocument(file);
  checkMayFit(pieces);

  const masthead = guessMasthead(pieces, parishName);
  const blocks = fitBlocks(toBlocks(withoutMasthead(pieces, masthead)));

  return { title: masthead.title, editionDate: masthead.editionDate, blocks };
}
