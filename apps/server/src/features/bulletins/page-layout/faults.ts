import { isGarbled } from './garbled';
import { heightOf, isLevel, widthOf } from './geometry';
import { isSameSize, lengthOf, type TextLine } from './items';
import { pairsOf, shareOf, sum } from './lists';
import type { PageContent, PageFault } from './page';
import { contactDetail, startsMidSentence, startsWithDay } from './wording';

const fewestCharacters = 20;

/** A page that is mostly pictures and has less text than this has its words in the pictures. */
const fewestCharactersOnPictures = 150;

const fewestDaysInGrid = 24;
const fewestWeekdaysInGrid = 5;

const fewestAdvertisementLines = 20;
const fewestAdvertisers = 6;
const shortestProseLine = 35;
const trade =
  /\b(advertis\w+|attorneys?|auto|dental|dentist\w*|funeral home|heating|inc|insurance|insured|landscaping|llc|plumbing|realt\w+|restaurante?|roofing|abogados?|funeraria|seguros|estimates)\b|% off/i;

/** Takes the page's lines in the file's order. */
export function faultOf(
  page: PageContent,
  lines: TextLine[],
  isFirst: boolean,
): PageFault | undefined {
  if (isGarbled(lines.map(({ text }) => text))) return 'garbled';
  if (lacksText(page, lines)) return 'noText';
  if (isMonthGrid(lines)) return 'grid';

  return !isFirst && isAdvertisements(page, lines) ? 'advertisements' : undefined;
}

function lacksText({ width, height, pictures }: PageContent, lines: TextLine[]): boolean {
  const pictured = sum(pictures.map((picture) => widthOf(picture) * heightOf(picture)));
  const isMostlyPictures = pictured > (width * height) / 2;

  return lengthOf(lines) < (isMostlyPictures ? fewestCharactersOnPictures : fewestCharacters);
}

function isMonthGrid(lines: TextLine[]): boolean {
  const numbers = lines.map(({ text }) => Number(/^\d{1,2}(?= |$)/.exec(text)?.[0]));
  if (new Set(numbers.filter((day) => day <= 31)).size < fewestDaysInGrid) return false;

  const names = lines.filter(({ text }) => startsWithDay(text) || /^\p{L}{1,3}\.?$/u.test(text));
  return names.some(
    (name) => names.filter((other) => isLevel(name, other)).length >= fewestWeekdaysInGrid,
  );
}

/** Advertisements have little prose, and each has its own sizes of type, logo and phone number. */
function isAdvertisements({ pictures }: PageContent, lines: TextLine[]): boolean {
  const prose = lines.filter(
    ({ text }) => text.length >= shortestProseLine && startsMidSentence(text),
  );
  if (lines.length < fewestAdvertisementLines || prose.length > lines.length / 4) return false;

  const contacts = lines.filter(({ text }) => contactDetail.test(text)).length;
  const trades = lines.filter(({ text }) => trade.test(text)).length;
  if (contacts >= fewestAdvertisers && trades >= fewestAdvertisers / 2) return true;

  const isMotley = shareOf(pairsOf(lines), ([one, next]) => !isSameSize(one, next)) > 1 / 3;
  const sizes = new Set(lines.map(({ size }) => size)).size;
  return (
    isMotley &&
    sizes >= 2 * fewestAdvertisers &&
    Math.max(contacts, pictures.length) >= fewestAdvertisers
  );
}
