import { limits } from '@parish/contract';
import { phraseOf, plainWords, withoutFillers } from '../../../text/search-words';
import { datesIn, isOnlyDate } from './dates';
import { tidy, type Line, type Piece } from './pieces';
import { beginsTimes } from './schedule-lines';

/** The parish whose bulletin it is. */
export interface Publisher {
  name: string;
  /** By the parish's clock. */
  today: string;
}

/** What the reader prints above an edition's blocks. */
interface Masthead {
  parishName: string;
  title: string;
  editionDate: string | null;
}

const mastheadLines = 8;
const celebration =
  /\b(sunday (of|in)|(palm|easter|pentecost|trinity) sunday|(solemnity|feast) of|of the lord$|domingo del?|solemnidad de|del señor$)/i;
const issueNumber = /(\b(vol|volume|volumen|issue|number|no|nº|núm|número)\.?|#) ?\d+/gi;

/** The title and date, where the first lines state them plainly. */
export function guessMasthead(pieces: Piece[], { name: parishName }: Publisher): Masthead {
  const lines = openingLines(pieces);
  const phrases = lines.flatMap(phrasesOf);
  const styled = lines.find(({ role, text }) => role === 'title' && !isSameName(text, parishName));

  return {
    parishName,
    title: phrases.find((phrase) => celebration.test(phrase)) ?? tidy(styled?.text ?? ''),
    editionDate: lines.flatMap(datesOf)[0] ?? null,
  };
}

/** A dash joins the days of "14 - 20 March 2027", but "Vol. 3 - 14 March 2027" is no range. */
function datesOf(line: Line): string[] {
  const whole = line.text.replaceAll(issueNumber, '');

  return [whole, ...phrasesOf(line)].flatMap(datesIn);
}

/** Leaves out the opening lines, and the running heads, that say nothing but the masthead. */
export function withoutMasthead(pieces: Piece[], masthead: Masthead): Piece[] {
  const opening = openingLines(pieces);

  return pieces.filter((piece, index) => {
    if (piece.kind !== 'line') return true;

    // A date or church name above a list of times labels that list, so it is kept.
    if (beginsTimes(pieces[index + 1], pieces[index + 2])) return true;

    const mayRepeat = opening.includes(piece) || phrasesOf(piece).length > 1;
    return !(mayRepeat && saysOnly(masthead, piece));
  });
}

function saysOnly({ parishName, title, editionDate }: Masthead, line: Line): boolean {
  const isInMasthead = (phrase: string) =>
    phrase.toLowerCase() === title.toLowerCase() ||
    isSameName(phrase, parishName) ||
    isOnlyDate(phrase, editionDate);

  return isShort(line) && (tidy(line.text) === title || phrasesOf(line).every(isInMasthead));
}

function openingLines(pieces: Piece[]): Line[] {
  return pieces
    .filter((piece) => piece.kind === 'line')
    .slice(0, mastheadLines)
    .filter((line) => isShort(line) && !line.text.trim().endsWith('.'));
}

function isShort({ text }: Line): boolean {
  return tidy(text).length <= limits.titleLength;
}

function phrasesOf({ text }: Line): string[] {
  return text
    .split(/\t|\s{3,}| [|•·–—-] /)
    .map(tidy)
    .filter(Boolean);
}

/** "Saint Mary's Catholic Church" is St. Mary. */
function isSameName(one: string, other: string): boolean {
  const plain = (name: string) => phraseOf(withoutFillers(plainWords(name)));

  return plain(one) === plain(other);
}
