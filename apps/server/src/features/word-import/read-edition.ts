import { fitBlocks } from './fit-blocks';
import { guessMasthead } from './masthead';
import { readDocument } from './read-document';
import { toBlocks } from './to-blocks';
import type { WordFile } from './word-file';

export function readEdition(file: WordFile) {
  const pieces = readDocument(file);
  const { title, editionDate } = guessMasthead(pieces);
  const blocks = toBlocks(pieces);

  // The reader prints the title itself.
  const titleBlock = blocks.find(({ text }) => text === title);

  return { title, editionDate, blocks: fitBlocks(blocks.filter((block) => block !== titleBlock)) };
}
