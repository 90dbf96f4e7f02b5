import { languages, type Language } from '@parish/liturgy/vocabulary';
import { passageText } from '@parish/server/features/library/bible/passage-text';
import { passagesAsSpelled } from '@parish/server/features/library/readings/lectionary-passages';
import { describe, expect, test } from 'vitest';
import { readWholeBibles } from './whole-bibles';

// Every reading, psalm, response and acclamation of every date and region, on the whole Bibles.

const bibles = await readWholeBibles();
const passages = passagesAsSpelled();

/** Words that lean on a sentence which was not read. */
const danglingStart: Record<Language, RegExp> = {
  en: /^\P{L}*(?:And|But|For(?! \S+ sake| everything)|Or|Therefore|However|Moreover|Yet|Saying|Whom,|Who,|Which) /u,
  es: /^\P{L}*(?:Y|Pero|Mas|Porque(?! me has visto)|Pues|Sino|Por (?:lo )?tanto|Sin embargo|Así que|Diciendo)[,: ]/u,
};

const unnamedSubject: Record<Language, RegExp> = {
  en: /^\P{L}*(?:He(?! who)|She|They|His|Their)[, ]/u,
  es: /^\P{L}*(?:Él|Ella|Ellos|Les dijo)[,: ]/u,
};

const danglingEnd: Record<Language, RegExp> = {
  en: /\s(?:and|but|or|the)[.”’]+$|, saying[.”’]+$/,
  es: /\s(?:y|pero|porque|que|diciendo)[.”’»]+$/,
};

/** Two marks that a cut has left side by side, as in "truth,”." or "heed,, to". */
const clashingMarks = /[,;:][”’»]*[.,;]|:[”’»]+\n|[!?]\.|\s[,.;]|[“‘][”’]/;

/** Strikes out each pair of marks, innermost first, and tells if any mark is left. */
function hasUnpairedMark(text: string): boolean {
  const struck = text.replace(/“[^“”«»]*”|«[^“”«»]*»/g, '');

  return struck === text ? /[“”«»"]/.test(text) : hasUnpairedMark(struck);
}

describe.each(languages)('in %s', (language) => {
  const texts = passages.map((passage) => ({
    ...passage,
    text: passageText(passage, bibles[language], language) ?? '',
  }));
  const readings = texts.filter(({ form }) => form === 'reading');

  test('every passage and response has words', () => {
    expect(texts.filter(({ text }) => !text)).toEqual([]);
  });

  test('every passage begins with a capital', () => {
    expect(texts.filter(({ text }) => !/^[“‘«¿¡]*\p{Lu}/u.test(text))).toEqual([]);
  });

  test('no passage begins with a dangling word', () => {
    expect(texts.filter(({ text }) => danglingStart[language].test(text))).toEqual([]);
  });

  test('no reading begins with a "he" or "they" whom it has not named', () => {
    expect(readings.filter(({ text }) => unnamedSubject[language].test(text))).toEqual([]);
  });

  test('no reading has the words that name its speaker inside the speech', () => {
    expect(readings.filter(({ text }) => /^“(?:The Lord GOD says|Así dice)/.test(text))).toEqual(
      [],
    );
  });

  test('every passage ends a sentence', () => {
    expect(texts.filter(({ text }) => !/[.!?][”’»)]*$/.test(text))).toEqual([]);
  });

  test('no passage ends with a dangling word', () => {
    expect(texts.filter(({ text }) => danglingEnd[language].test(text))).toEqual([]);
  });

  test('no passage has clashing punctuation', () => {
    expect(texts.filter(({ text }) => clashingMarks.test(text))).toEqual([]);
  });

  test('no passage has an unpaired double quotation mark', () => {
    expect(texts.filter(({ text }) => hasUnpairedMark(text))).toEqual([]);
  });

  // A closing single mark cannot be told from an apostrophe, so only opening ones are followed.
  test('no passage leaves a single quotation mark open', () => {
    expect(texts.filter(({ text }) => /‘(?:[^’]|’\p{L})*$/u.test(text))).toEqual([]);
  });
});
