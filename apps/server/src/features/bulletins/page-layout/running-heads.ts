import { boundsOf, sharedHeight, stripsOf } from './geometry';
import type { TextLine } from './items';
import { contactDetail, startsWithValue } from './wording';

interface Page {
  height: number;
  lines: TextLine[];
}

/** The share of a page's height, at the top and at the bottom, in which a running head can be. */
const marginShare = 0.1;
const narrowestGap = 0.4;

/** In points. A larger date or Sunday is the heading of an article. */
const largestHead = 12;

const pageNumber =
  /^[-–— ]*((page|p[aá]g(ina|\.)?|p\.) ?)?\d{1,2}( ?(of|de|\/) ?\d{1,2})?[-–— ]*$/i;

const onlyDate = /^(\p{L}+\.? \d{1,2}(st|nd|rd|th)?,|\d{1,2} (de )?\p{L}+( de)?) \d{4}$/iu;
const onlySunday = /^(the )?\S+ (sunday (of|in)|domingo del?) \p{L}+( \p{L}+)?$/iu;

/** Page numbers, headers and footers that repeat, and later pages' headers that name the edition. */
export function findRunningHeads(pages: Page[]): Set<TextLine> {
  const candidates = pages.flatMap((page, index) =>
    marginLines(page).map((line) => ({ line, page: index + 1 })),
  );
  const alike = [
    ...Map.groupBy(candidates, ({ line }) => `${line.size} ${line.text}`).values(),
    ...Map.groupBy(
      candidates,
      ({ line, page }) => `${line.size} ${withoutNumber(line.text, page)}`,
    ).values(),
  ];

  const repeated = alike
    .filter((group) => new Set(group.map(({ page }) => page)).size > 1)
    .map((group) => group.map(({ line }) => line))
    // A footer may be the only place that gives the phone number, so that is kept once.
    .flatMap((lines) => lines.filter(({ text }, index) => index > 0 || !contactDetail.test(text)));
  const numbers = candidates.map(({ line }) => line).filter(({ text }) => pageNumber.test(text));

  const names = pages
    .slice(1)
    .flatMap(headerOf)
    .filter(
      ({ text, size }) => size <= largestHead && (onlyDate.test(text) || onlySunday.test(text)),
    );

  return new Set([...repeated, ...numbers, ...names]);
}

/** A header may tell the title or the date, even one that no other page repeats. */
export function headerOf(page: Page): TextLine[] {
  return marginLines(page).filter(({ top }) => top < page.height / 2);
}

/** The first and the last line of a page, where they stand apart in its margin. */
function marginLines({ height, lines }: Page): TextLine[] {
  const strips = stripsOf(lines);
  const isInMargin = ({ top, bottom }: TextLine) =>
    bottom < marginShare * height || top > (1 - marginShare) * height;

  const outermost = [strips, strips.toReversed()].flatMap(
    ([outer = [], second = [], third = []]) => {
      if (standsApart(outer, second)) return outer;

      return second.every(isInMargin) && standsApart(second, third) ? [...outer, ...second] : [];
    },
  );
  return [...new Set(outermost)].filter((line) => isInMargin(line) && !startsWithValue(line.text));
}

function standsApart(strip: TextLine[], neighbour: TextLine[]): boolean {
  const gap = -sharedHeight(boundsOf(strip), boundsOf(neighbour));

  return strip.every(({ size }) => gap > narrowestGap * size);
}

function withoutNumber(text: string, page: number): string {
  return text.replace(new RegExp(`^${page}\\b|\\b${page}$|(page|página) \\d+`, 'i'), '').trim();
}
