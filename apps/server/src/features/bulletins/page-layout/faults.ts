import { areAdvertisements } from './advertisements';
import { isGarbled } from './garbled';
import { heightOf, isLevel, widthOf } from './geometry';
import { lengthOf, type TextLine } from './items';
import { sum } from './lists';
import type { PageContent, PageFault } from './page';
import { startsWithDay } from './wording';

const fewestCharacters = 20;

/** A page that is mostly pictures and has less text than this has its words in the pictures. */
const fewestCharactersOnPictures = 150;

const fewestDaysInGrid = 24;
const fewestWeekdaysInGrid = 5;

/** Takes the page's lines in the file's order. */
export function faultOf(
  page: PageContent,
  lines: TextLine[],
  isFirst: boolean,
): PageFault | undefined {
  if (isGarbled(lines.map(({ text }) => text))) return 'garbled';
  if (lacksText(page, lines)) return 'noText';
  if (isMonthGrid(lines)) return 'grid';

  return !isFirst && areAdvertisements(lines, page.pictures) ? 'advertisements' : undefined;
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
