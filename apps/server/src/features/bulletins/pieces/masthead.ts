import { limits } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { phraseOf, plainWords, withoutFillers } from '../../../text/search-words';
import { isCelebration, namesDay, titleOn } from './celebrations';
import { splitDate } from './dates';
import { guessDate } from './edition-date';
import { tidy, type Line, type Piece } from './pieces';
import { beginsTimes } from './schedule-lines';

/** The parish whose bulletin it is. */
export interface IssuingParish {
  name: string;
  calendarRegion: CalendarRegion;
  /** By the parish's clock. */
  today: string;
}

/** What the reader prints above an edition's blocks. */
interface Masthead {
  parish: IssuingParish;
  title: string;
  editionDate: string | null;
}

const openingLines = 10;
const largestLines = 5;
const firstPageLines = 80;
const searchedLines = 1_000;

const issueNumber = /(\b(vol|volume|volumen|issue|number|no|nº|núm|número)\.?|#) ?\d+$/i;
const churchName = /\b(church|parish)$|^(parroquia|iglesia)\b/i;

/** The title and date as the first lines state them. Either can follow from the other. */
export function guessMasthead(pieces: Piece[], parish: IssuingParish): Masthead {
  const { name, today, calendarRegion } = parish;
  const prominent = prominentLines(pieces);

  const phrases = firstLines(pieces, searchedLines)
    .filter(isCaption)
    .flatMap((line) =>
      phrasesOf(line, parish).map((each) => ({
        ...each,
        isProminent: prominent.includes(line),
      })),
    );
  const wrapped = wrappedTitles(prominent).map((words) => ({
    words,
    dates: [],
    isProminent: true,
  }));
  const all = [...wrapped, ...phrases];

  const day = guessDate(all, today, calendarRegion);
  const titles = all.filter(({ isProminent }) => isProminent).map(({ words }) => words);
  const styled = prominent.filter(({ role }) => role === 'title').map(({ text }) => tidy(text));

  const title =
    titles.find((words) => day && namesDay(words, day.date, calendarRegion)) ??
    titles.find(isCelebration) ??
    styled.find((text) => !isSameName(text, name) && !churchName.test(text)) ??
    (day && titleOn(day.date, calendarRegion, day.language));

  return { parish, title: title ?? '', editionDate: day?.date ?? null };
}

/** Leaves out the opening lines, and the running heads, that say nothing but the masthead. */
export function withoutMasthead(pieces: Piece[], masthead: Masthead): Piece[] {
  const prominent = prominentLines(pieces);

  return pieces.filter((piece, index) => {
    if (piece.kind !== 'line' || !isCaption(piece)) return true;

    // A date or church name above a list of times labels that list, so it is kept.
    if (beginsTimes(pieces[index + 1], pieces[index + 2])) return true;

    const mayRepeat = prominent.includes(piece) || columnsOf(piece).length > 1;
    return !(mayRepeat && saysOnly(masthead, piece, prominent));
  });
}

function saysOnly({ parish, title, editionDate }: Masthead, line: Line, prominent: Line[]) {
  const place = prominent.indexOf(line);
  const neighbours = place < 0 ? [] : prominent.slice(Math.max(place - 1, 0), place + 2);
  if ([tidy(line.text), ...wrappedTitles(neighbours)].includes(title)) return true;

  return phrasesOf(line, parish).every(
    ({ words, dates }) =>
      ['', title.toLowerCase()].includes(words.toLowerCase()) &&
      (dates.length === 0 || dates.some(({ date, isOneDay }) => date === editionDate && isOneDay)),
  );
}

/** The first lines, and the largest of the first page, where a masthead may follow a side column. */
function prominentLines(pieces: Piece[]): Line[] {
  const firstPage = firstLines(pieces, firstPageLines);
  const sizes = firstPage.map(({ size }) => size).sort((one, other) => other - one);
  const isLarge = ({ size }: Line) => size > (sizes[largestLines] ?? 0);

  return firstPage.filter((line, index) => index < openingLines || isLarge(line)).filter(isCaption);
}

function firstLines(pieces: Piece[], count: number): Line[] {
  return pieces.filter((piece) => piece.kind === 'line').slice(0, count);
}

/** Short, and not a sentence. */
function isCaption({ text }: Line): boolean {
  return tidy(text).length <= limits.titleLength && !/\D[.!?]$/.test(text.trim());
}

/** "Third Sunday" above "in Ordinary Time". */
function wrappedTitles(lines: Line[]): string[] {
  const texts = lines.map(({ text }) => tidy(text));

  return texts.flatMap((first, index) => {
    const second = texts[index + 1] ?? '';
    const whole = `${first} ${second}`;
    const needsBoth = isCelebration(whole) && !isCelebration(first) && !isCelebration(second);

    return needsBoth && whole.length <= limits.titleLength ? [whole] : [];
  });
}

function phrasesOf(line: Line, { name, today }: IssuingParish) {
  return columnsOf(line).map((column) => {
    const { dates, words } = splitDate(column, today);

    return { dates, words: isSameName(words, name) ? '' : words };
  });
}

function columnsOf({ text }: Line): string[] {
  return text
    .split(/\t|\s{3,}| [|•·~/†] /)
    .flatMap(splitAtDashes)
    .map(tidy)
    .filter(Boolean);
}

/** A dash joins the days of "14 - 20 March 2027", but "Vol. 3 - 14 March 2027" is no range. */
function splitAtDashes(text: string): string[] {
  const parts: string[] = [];

  for (const part of text.split(/ [–—-] /)) {
    const before = parts.at(-1) ?? '';
    const endsInDay = /\b\d{1,2}(st|nd|rd|th)?$/.test(before) && !issueNumber.test(before);
    const isRange = endsInDay && /^(\p{L}+\.? )?\d/u.test(part) && !isCelebration(part);

    parts.push(isRange ? `${parts.pop()} - ${part}` : part);
  }
  return parts;
}

/** "Saint Mary's Catholic Church" is St. Mary. */
function isSameName(one: string, other: string): boolean {
  const plain = (name: string) => phraseOf(withoutFillers(plainWords(name)));

  return plain(one) === plain(other);
}
