import { limits, NewBulletin } from '@parish/contract';
import * as english from 'chrono-node/en';
import * as spanish from 'chrono-node/es';
import { tidy, type Piece } from './pieces';

const mastheadLines = 8;
const celebration =
  /\b(sunday (of|in)|(palm|easter|pentecost|trinity) sunday|(solemnity|feast) of|of the lord$|domingo del?|solemnidad de|del señor$)/i;

/** The title and date, where the first lines state them plainly. */
export function guessMasthead(pieces: Piece[]) {
  const lines = pieces
    .filter((piece) => piece.kind === 'line')
    .slice(0, mastheadLines)
    .filter(({ text }) => text.length <= limits.titleLength && !text.trim().endsWith('.'));

  const phrases = lines.flatMap(({ text }) => text.split(/\t|\s{3,}| [|•·–—] /)).map(tidy);
  const styledTitle = lines.find(({ role }) => role === 'title')?.text ?? '';

  return {
    title: phrases.find((phrase) => celebration.test(phrase)) ?? tidy(styledTitle),
    editionDate: phrases.flatMap(datesIn)[0] ?? null,
  };
}

/** Only a date with its year and the month's name is plain: 3/4/2027 has two readings. */
function datesIn(phrase: string): string[] {
  return [...english.strict.parse(phrase), ...spanish.strict.parse(phrase)]
    .filter(
      ({ text, start }) =>
        /\p{L}{3}/u.test(text) &&
        /\d{4}/.test(text) &&
        !text.includes('/') &&
        start.isCertain('day'),
    )
    .map(({ start }) => [start.get('year'), start.get('month'), start.get('day')])
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join('-'))
    .filter((date) => NewBulletin.shape.editionDate.safeParse(date).success);
}
