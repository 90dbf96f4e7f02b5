import { boundsOf, columnsOf, stripsOf } from './geometry';
import { isSameSize, type TextLine, usualSize } from './items';
import { chunkWhile, pairsOf, shareOf } from './lists';
import type { Box, Run } from './page';
import { toLines } from './to-lines';
import { contactDetail, startsMidSentence } from './wording';

/** A part of a page. */
interface Area extends Box {
  /** In the file's order. */
  lines: TextLine[];
  pictures: Box[];
}

const fewestLines = 20;
const fewestAdvertisers = 6;
const shortestProseLine = 35;

/** In points. Anything smaller is an advertiser's small print. */
const smallestProse = 7;

const trade =
  /\b(advertis\w+|attorneys?|auto|dental|dentist\w*|funeral home|heating|inc|insurance|insured|landscaping|llc|plumbing|realt\w+|restaurante?|roofing|abogados?|funeraria|seguros|estimates)\b|% off/i;

/** Advertisements have little prose, and each has its own sizes of type, logo and phone number. */
export function areAdvertisements(lines: TextLine[], pictures: Box[]): boolean {
  if (lines.length < fewestLines || shareOf(lines, isProse) > 1 / 4) return false;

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

/** The column or the band of advertisements on a page that also has articles. */
export function findAdvertisements(runs: Run[], pictures: Box[]): Area | undefined {
  const lines = toLines(runs.filter(({ angle }) => angle === 0));
  if (areAdvertisements(lines, pictures)) return undefined;

  const articles = { size: usualSize(lines.filter(isProse)) };
  const isSetAsArticle = (part: Box[]) =>
    isSameSize({ size: usualSize(part.filter(isLine)) }, articles);

  const all = [...lines, ...pictures];
  const strips = stripsOf(all);

  return [strips, columnsOf(all), ...strips.map(columnsOf)]
    .flatMap((parts) => chunkWhile(parts, (...pair) => !pair.some(isSetAsArticle)))
    .map((parts) => toArea(parts.flat()))
    .find((area) => areAdvertisements(area.lines, area.pictures));
}

function isProse({ text, size }: TextLine): boolean {
  return size >= smallestProse && text.length >= shortestProseLine && startsMidSentence(text);
}

function isLine(box: Box): box is TextLine {
  return 'text' in box;
}

function toArea(boxes: Box[]): Area {
  return {
    ...boundsOf(boxes),
    lines: boxes.filter(isLine).sort((a, b) => a.order - b.order),
    pictures: boxes.filter((box) => !isLine(box)),
  };
}
