import { parseCitation, verseName } from '@parish/liturgy/scripture';
import { expect, test } from 'vitest';
import { acclamations } from '../bible/cuts/acclamations';
import type { Cuts } from '../bible/cuts/cut';
import { joins } from '../bible/cuts/joins';
import { openings } from '../bible/cuts/openings';
import { psalmParts } from '../bible/cuts/psalm-parts';
import { readingParts } from '../bible/cuts/reading-parts';
import { refrains } from '../bible/cuts/refrains';
import { passagesAsSpelled } from './lectionary-passages';

const passages = passagesAsSpelled();

function citationsOf(form: string): string[] {
  return passages
    .filter((passage) => passage.form === form)
    .map(({ citation }) => citation.replace('cf. ', ''));
}

/** The first and last verse of each range. */
function versesNamed(citation: string): string[] {
  const ranges = parseCitation(citation)?.ranges ?? [];

  return ranges.flatMap(({ book, from, to }) => [verseName(book, from), verseName(book, to)]);
}

function citesPart(citation: string): boolean {
  return /\d[a-z]/.test(citation);
}

function lackingCut(citations: string[], cuts: Cuts): string[] {
  return citations.filter((citation) => !cuts[citation]?.en || !cuts[citation].es);
}

test.each([
  ['reading', readingParts],
  ['psalm', psalmParts],
])('every part verse of a %s has a cut in both languages', (form, cuts) => {
  const partVerses = citationsOf(form).flatMap(versesNamed).filter(citesPart);

  expect(lackingCut(partVerses, cuts)).toEqual([]);
});

test.each([
  ['response', refrains],
  ['acclamation', acclamations],
])('every %s that cites a part verse has a cut in both languages', (form, cuts) => {
  expect(lackingCut(citationsOf(form).filter(citesPart), cuts)).toEqual([]);
});

test.each([
  ['reading', joins],
  ['response', refrains],
  ['acclamation', acclamations],
])('every %s that has its own cuts is appointed for some Mass', (form, cuts) => {
  const appointed = citationsOf(form);

  expect(Object.keys(cuts).filter((citation) => !appointed.includes(citation))).toEqual([]);
});

test('every opening begins some reading', () => {
  const firstVerses = citationsOf('reading').map((citation) => versesNamed(citation)[0]);

  expect(Object.keys(openings).filter((verse) => !firstVerses.includes(verse))).toEqual([]);
});
