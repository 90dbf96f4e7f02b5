import { breaksOff } from './frames';
import { columnsOf, heightOf, isLevel, stripsOf, widthOf } from './geometry';
import { type Frame, isText, standsOut } from './items';
import { startsMidSentence } from './wording';

/** Frames that overlap are trimmed by these shares of their size, until a gap shows. */
const trims = [0, 0.03, 0.1, 0.25, 0.45];

/** No real page nests its columns deeper. */
const deepestNesting = 12;

/** Cuts the page into sections from top to bottom, each section into columns, and so on within. */
export function inReadingOrder(frames: Frame[], depth = 0): Frame[] {
  if (frames.length > 1 && depth < deepestNesting) {
    for (const trim of trims) {
      const parts = cut(frames.map((frame) => ({ ...trimmed(frame, trim), whole: frame })));
      const wholeParts = parts.map((part) => part.map(({ whole }) => whole));

      if (parts.length > 1) return wholeParts.flatMap((part) => inReadingOrder(part, depth + 1));
    }
  }
  return frames.toSorted((a, b) => a.top - b.top || a.left - b.left);
}

function trimmed(frame: Frame, share: number): Frame {
  const [across, down] = [share * widthOf(frame), share * heightOf(frame)];

  return {
    items: frame.items,
    left: frame.left + across,
    right: frame.right - across,
    top: frame.top + down,
    bottom: frame.bottom - down,
  };
}

function cut<Part extends Frame>(frames: Part[]): Part[][] {
  const sections = sectionsOf(frames);

  return sections.length > 1 ? sections : columnsOf(frames);
}

/** Gaps in neighbouring columns often line up by chance, so strips that share a gutter stay together. */
function sectionsOf<Part extends Frame>(frames: Part[]): Part[][] {
  const strips = stripsOf(frames);
  const sections: Part[][] = [];

  for (const [index, strip] of strips.entries()) {
    const section = sections.at(-1);
    const below = strips[index + 1] ?? [];

    const isOpen = section !== undefined && !isWholeArticle(section);

    if (isOpen && sharesGutter(section, strip) && !headsSection(strip, section, below)) {
      section.push(...strip);
    } else {
      sections.push([...strip]);
    }
  }
  return sections;
}

/** If a sentence runs from the foot of the first column to the top of the second, they end here. */
function isWholeArticle(section: Frame[]): boolean {
  const [first = [], second = []] = columnsOf(section);
  const [foot] = first.toSorted((a, b) => b.bottom - a.bottom);
  const [head] = second.toSorted((a, b) => a.top - b.top);
  const opening = head?.items.find(isText);

  return foot !== undefined && breaksOff(foot) && startsMidSentence(opening?.text ?? '');
}

function sharesGutter(section: Frame[], strip: Frame[]): boolean {
  const columns = columnsOf([...section, ...strip]).length;
  const [above, below] = [columnsOf(section).length, columnsOf(strip).length];

  // A lone frame between two columns, such as a short centred title, is no column itself.
  const addsColumn = Math.min(above, below) === 1 && columns > Math.max(above, below);
  return columns > 1 && !addsColumn;
}

/** A short heading leaves the gutter open, though it is meant for the whole width beneath it. */
function headsSection(strip: Frame[], above: Frame[], below: Frame[]): boolean {
  const [heading, first, second] = [...strip, ...below]
    .flatMap(({ items }) => items)
    .sort((a, b) => a.top - b.top);
  if (!heading || !first || !isText(heading) || isLevel(heading, first)) return false;
  if (isText(first) && !standsOut(heading, first)) return false;

  const isAlone = strip.flatMap(({ items }) => items).length === 1;
  if (isAlone && !sharesGutter(above, below)) return true;

  const startsColumns = second !== undefined && isText(second) && isLevel(first, second);
  return startsColumns && standsOut(heading, second);
}
