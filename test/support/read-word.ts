import type { IssuingParish } from '@parish/server/features/bulletins/pieces/masthead';
import { readEdition } from '@parish/server/features/bulletins/word/read-word';
import { openWordFile } from '@parish/server/features/bulletins/word/word-file';
import { wordDocument } from './word-document';

type Document = Parameters<typeof wordDocument>;

export const stOdo: IssuingParish = { name: 'St. Odo', calendarRegion: 'us', today: '2027-03-10' };

export async function editionOf(...document: Document) {
  return readEdition(await openWordFile(wordDocument(...document)), stOdo);
}

export async function blocksOf(...document: Document) {
  return (await editionOf(...document)).blocks;
}

export async function textsOf(...document: Document) {
  return (await blocksOf(...document)).map(({ text }) => text);
}

/** Each schedule row, as its label and its value. */
export async function rowsOf(...document: Document) {
  const blocks = await blocksOf(...document);

  return blocks.flatMap(({ rows = [] }) => rows.map(({ label, value }) => [label, value]));
}
