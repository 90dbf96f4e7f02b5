import { languages, type Language } from '@parish/liturgy/vocabulary';
import { passageText } from '@parish/server/features/library/bible/passage-text';
import { lectionaryPassages } from '@parish/server/features/library/readings/lectionary-passages';
import { expect, test } from 'vitest';
import { readWholeBibles } from './whole-bibles';

const bibles = await readWholeBibles();
const citations = [...new Set(lectionaryPassages().map(({ citation }) => citation))];

function textOf(citation: string, language: Language) {
  return passageText({ citation, form: 'reading' }, bibles[language], language);
}

test.each(languages)('every citation of every date and region has text in %s', (language) => {
  expect(citations.filter((citation) => !textOf(citation, language))).toEqual([]);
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
  ['Mi 5:1', 'Thus says the LORD: You, Bethlehem', 'from ancient times.'],
  ['Dn 3:52, 53, 54, 55, 56', 'Blessed are you, O Lord', 'praised and glorified forever!'],
  ['Dn 6:12-28', 'Some of the king’s officials assembled', 'from the power of the lions.'],
  ['Est C:12, 14-16, 23-25', 'Queen Esther took refuge', 'no one but you, O Lord.'],
  [
    'Tb 6:10-11; 7:1bcde, 9-17; 8:4-9a',
    'When Tobias and the angel Raphael drew near',
    'both slept that night.',
  ],
  ['Jdt 13:18bcde, 19', 'Ozias said to her', 'the strength of God forever.'],
  ['Sir 3:17-18, 20, 28-29', 'My son, go on', 'almsgiving will make atonement for sins.'],
  ['Sir 17:20-24', 'To those who repent', 'those who turn to him!'],
  ['Sir 36:1, 4-5a, 10-17', 'Have mercy upon us', 'the eternal God.'],
  ['Bar 3:36-38', 'This is our God', 'lived with men.'],
  ['Rom 16:25-27', 'To him who is able', 'glory forever! Amen.'],
  ['2 Cor 13:11-13', 'Brothers, rejoice', 'be with you all.'],
])('%s runs from "%s" to "%s"', (citation, opening, close) => {
  const text = textOf(citation, 'en')?.replace(/[“”]/g, '');

  expect([text?.slice(0, opening.length), text?.slice(-close.length)]).toEqual([opening, close]);
});

test('both Bibles give the same woe for Matthew 23:13, which they number differently', () => {
  expect(textOf('Mt 23:13', 'en')).toContain('you shut up the Kingdom');
  expect(textOf('Mt 23:13', 'es')).toContain('cierran a los demás la puerta del Reino');
});
