import { boundsOf, isBeneath } from './geometry';
import { type TextLine, usualSize } from './items';
import { chunkWhile } from './lists';
import { isInCapitals } from './wording';

/** Two may be a heading and its subheading. */
const fewestNoticeLines = 3;
const plainlyLarger = 1.15;
const widestGap = 2;

/**
 * A notice is often set like a poster: centred, with every line large, bold or in capitals. Its
 * largest line is its heading, and this gives the others.
 */
export function noticeDetails<Paragraph extends TextLine[]>(
  paragraphs: Paragraph[],
  bodySize: number,
): Set<Paragraph> {
  const standsOut = ({ size, isBold, text }: TextLine) =>
    size >= plainlyLarger * bodySize || isBold || isInCapitals(text);

  const stacks = chunkWhile(
    paragraphs,
    (above, below) =>
      [...above, ...below].every(standsOut) && isNext(above, below) && areCentred(above, below),
  );

  const details = stacks.flatMap((stack, index) => {
    if (stack.length < fewestNoticeLines) return [];

    const [title] = stack.toSorted((a, b) => usualSize(b) - usualSize(a));
    const following: TextLine[] = stacks[index + 1]?.[0] ?? [];
    const endsInHeading = !following.every(standsOut) && isNext(stack.at(-1) ?? [], following);

    return (endsInHeading ? stack.slice(0, -1) : stack).filter((each) => each !== title);
  });
  return new Set(details);
}

function isNext(above: TextLine[], below: TextLine[]): boolean {
  return isBeneath(boundsOf(below), boundsOf(above), widestGap * usualSize(below));
}

function areCentred(above: TextLine[], below: TextLine[]): boolean {
  const [upper, lower] = [boundsOf(above), boundsOf(below)];

  return Math.abs(lower.left - upper.left - (upper.right - lower.right)) < usualSize(below);
}
