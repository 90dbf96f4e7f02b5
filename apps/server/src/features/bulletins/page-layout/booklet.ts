import type { TextLine } from './items';
import type { PageContent } from './page';

const plainlyLarger = 1.3;

/** A folded bulletin's first sheet has the back page on its left, and the cover on its right. */
export function hasCoverOnRight({ width, height }: PageContent, lines: TextLine[]): boolean {
  const back = lines.filter(({ right }) => right <= width / 2);
  const cover = lines.filter(({ left }) => left >= width / 2);
  if (width <= height || back.length + cover.length < lines.length) return false;

  return largestSize(cover) > plainlyLarger * largestSize(back);
}

function largestSize(lines: TextLine[]): number {
  return Math.max(...lines.map(({ size }) => size));
}
