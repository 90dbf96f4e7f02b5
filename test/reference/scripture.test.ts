import { cutPassage, parseCitation } from '@parish/liturgy/scripture';
import { languages, type Language } from '@parish/liturgy/vocabulary';
import { adaptForLiturgy } from '@parish/server/features/library/bible/adapt-for-liturgy';
import { readBibleFolder } from '@parish/server/features/library/bible/read-bible-folder';
import { listedWords, sungWordsIn } from '@parish/server/features/library/bible/sung-words';
import { lectionaryPassages } from '@parish/server/features/library/readings/lectionary-passages';
import { expect, test } from 'vitest';
import { referencePath } from './reference-table';

const bibles = { en: await adaptedBible('en'), es: await adaptedBible('es') };
const citations = [...new Set(lectionaryPassages().map(({ citation }) => citation))];
const uses = ['response', 'acclamation'] as const;

async function adaptedBible(language: Language) {
  const bible = await readBibleFolder(referencePath(`content/bible/${language}`));

  return new Map(
    [...bible].map(([book, verses]) => [book, adaptForLiturgy(language, book, verses)]),
  );
}

function textOf(written: string, language: Language) {
  const citation = parseCitation(written);

  return citation && cutPassage(citation, bibles[language]);
}

function wordsOf(text: string) {
  return text
    .toLowerCase()
    .split(/\P{L}+/u)
    .filter(Boolean);
}

test.each(languages)('every citation of every date and region has text in %s', (language) => {
  expect(citations.filter((citation) => !textOf(citation, language))).toEqual([]);
});

test.each([
  ['response', 'en', []],
  // In Spanish, this verse has no words but its refrain's.
  ['response', 'es', ['Is 12:3']],
  ['acclamation', 'en', []],
  ['acclamation', 'es', []],
] as const)('the listed words of every %s are in its verse in %s', (use, language, sungWhole) => {
  const leftWhole = Object.keys(listedWords[use]).filter((citation) => {
    const verse = textOf(citation, language) ?? '';
    const whole = sungWordsIn(verse, use, 'not listed', language);

    return sungWordsIn(verse, use, citation, language) === whole;
  });

  expect(leftWhole).toEqual(sungWhole);
});

test.each(uses)('no Spanish %s is cut in the middle of a word', (use) => {
  const broken = Object.keys(listedWords[use]).filter((citation) => {
    const verse = textOf(citation, 'es') ?? '';
    const sung = wordsOf(sungWordsIn(verse, use, citation, 'es'));

    return sung.some((word) => !wordsOf(verse).includes(word));
  });

  expect(broken).toEqual([]);
});

test.each(uses)('every exclamation and question in a Spanish %s has both its marks', (use) => {
  const sung = Object.keys(listedWords[use]).map((citation) =>
    sungWordsIn(textOf(citation, 'es') ?? '', use, citation, 'es'),
  );
  const paired = /¡[^¡!]*!|¿[^¿?]*\?/g;

  expect(sung.filter((words) => /[¡!¿?]/.test(words.replace(paired, '')))).toEqual([]);
});

test.each(languages)('no verse in %s keeps markup or the divine name', (language) => {
  const verses = [...bibles[language].values()].flat();
  const leak = /[\\|*[\]]|strong=| {2}|\n{3}|\bYah\b|Yahweh|Yahvé|Jehov/i;

  expect(verses.filter(({ text }) => leak.test(text))).toEqual([]);
});

test.each(languages)('no verse in %s has a misplaced article before the Lord', (language) => {
  const verses = [...bibles[language].values()].flat();
  const misplaced =
    /(?<!\p{L})(?:(?:[Tt]he|O|the good) [Tt]he LORD|(?:de|a|el|[Oo]h) [Ee]l Señor)/u;

  expect(verses.filter(({ text }) => misplaced.test(text))).toEqual([]);
});

// Model-labelled: each passage's first and last words, from memory of how it is read at Mass.
test.each([
  ['Ps 51:3-4', 'Have mercy on me', 'Cleanse me from my sin.'],
  ['Is 8:23-9:3', 'But there shall be no more gloom', 'as in the day of Midian.'],
  ['Is 63:19b; 64:2-7', 'Oh that you would tear the heavens', 'the work of your hand.'],
  ['Mi 5:1', 'But you, Bethlehem', 'from ancient times.'],
  ['Dn 3:52, 53, 54, 55, 56', 'Blessed are you, O Lord', 'praised and glorified forever!'],
  ['Dn 6:12-28', 'Then these men assembled', 'from the power of the lions.'],
  ['Est C:12, 14-16, 23-25', 'And queen Esther took refuge', 'no one but you, O Lord.'],
  ['Tb 6:10-11; 7:1bcde, 9-17; 8:4-9a', 'But when they drew near', 'both slept that night.'],
  ['Jdt 13:18bcde, 19', 'Ozias said to her', 'the strength of God forever.'],
  ['Sir 3:17-18, 20, 28-29', 'My son, go on', 'almsgiving will make atonement for sins.'],
  ['Sir 17:20-24', 'However to those who repent', 'those who turn to him!'],
  ['Sir 36:1, 4-5a, 10-17', 'Have mercy upon us', 'the eternal God.'],
  ['Bar 3:36-38', 'This is our God', 'lived with men.'],
  ['Rom 16:25-27', 'Now to him who is able', 'glory forever! Amen.'],
  ['2 Cor 13:11-13', 'Finally, brothers', 'be with you all. Amen.'],
])('%s runs from "%s" to "%s"', (citation, opening, close) => {
  const text = textOf(citation, 'en')?.replace(/[“”]/g, '');

  expect([text?.slice(0, opening.length), text?.slice(-close.length)]).toEqual([opening, close]);
});

test('both Bibles give the same woe for Matthew 23:13, which they number differently', () => {
  expect(textOf('Mt 23:13', 'en')).toContain('you shut up the Kingdom');
  expect(textOf('Mt 23:13', 'es')).toContain('cierran a los demás la puerta del Reino');
});
