import { joinVerses } from '@parish/liturgy/scripture';
import { languages } from '@parish/liturgy/vocabulary';
import { acclamations } from '@parish/server/features/library/bible/cuts/acclamations';
import { applyCut, type Cuts } from '@parish/server/features/library/bible/cuts/cut';
import { joins } from '@parish/server/features/library/bible/cuts/joins';
import { openings } from '@parish/server/features/library/bible/cuts/openings/index';
import { psalmOpenings } from '@parish/server/features/library/bible/cuts/psalm-openings';
import { psalmParts } from '@parish/server/features/library/bible/cuts/psalm-parts';
import { readingParts } from '@parish/server/features/library/bible/cuts/reading-parts';
import { refrains } from '@parish/server/features/library/bible/cuts/refrains';
import { versesBeforeCuts } from '@parish/server/features/library/bible/passage-text';
import { passagesAsSpelled } from '@parish/server/features/library/readings/lectionary-passages';
import { describe, expect, test } from 'vitest';
import { readWholeBibles } from './whole-bibles';

const bibles = await readWholeBibles();
const readings = passagesAsSpelled().filter(({ form }) => form === 'reading');

describe.each(languages)('in %s', (language) => {
  function versesOf(citation: string) {
    return versesBeforeCuts(citation, bibles[language], language)?.flat() ?? [];
  }

  function textOf(citation: string) {
    return joinVerses(versesOf(citation));
  }

  /** An opening is applied to what is left of a part verse. */
  function partOf(verse: string) {
    const cut = readingParts[verse]?.[language];

    return cut ? (applyCut(textOf(verse), cut) ?? '') : textOf(verse);
  }

  function misfits(cuts: Cuts, uncutText = textOf) {
    return Object.entries(cuts)
      .map(([citation, cut]) => ({ citation, cut: cut[language], text: uncutText(citation) }))
      .filter(({ cut, text }) => cut !== undefined && !applyCut(text, cut));
  }

  test.each(Object.entries({ readingParts, psalmParts, psalmOpenings, refrains, acclamations }))(
    'every cut in %s fits',
    (_table, cuts) => {
      expect(misfits(cuts)).toEqual([]);
    },
  );

  test('every join fits', () => {
    expect(Object.values(joins).flatMap((cuts) => misfits(cuts))).toEqual([]);
  });

  test('every opening fits', () => {
    expect(misfits(openings, partOf)).toEqual([]);
  });

  test('a reading whose first verse begins in mid-sentence has a cut for it', () => {
    const uncut = readings
      .flatMap(({ citation }) => versesOf(citation).slice(0, 1))
      .filter(({ text }) => /^\P{L}*\p{Ll}/u.test(text))
      .filter(({ cited }) => !openings[cited]?.[language] && !readingParts[cited]?.[language]);

    expect(uncut).toEqual([]);
  });
});
