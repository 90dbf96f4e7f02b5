import { middleOf, overlaps } from './geometry';
import { type Figure, type Frame, isSameSize, isText, lengthOf } from './items';
import { looksAlike, markListed, readsOn } from './line-breaks';
import { isFull, isNearlyFull, measure, type MeasuredLine } from './line-room';
import { chunkWhile, pairsOf } from './lists';
import { endsSentence, startsEntry } from './wording';

/** Lines with no blank space between them, and the figures that are read after them. */
export interface Passage {
  lines: MeasuredLine[];
  figures: Figure[];
}

const widestLeading = 1.1;

/** This much more space than between its neighbours starts a new paragraph. */
const paragraphSpace = 0.22;
const shortestRunOn = 25;

/** Takes frames in reading order. A passage goes on round a picture, and into the next column. */
export function toPassages(frames: Frame[]): Passage[] {
  const insets = frames.flatMap(({ items }) => items).filter(({ kind }) => kind === 'inset');
  const obstacles = [...frames, ...insets];
  let passage: Passage = { lines: [], figures: [] };
  const passages = [passage];

  for (const frame of frames) {
    const within = obstacles.filter((other) => other !== frame && overlaps(other, frame));
    const items = frame.items.map((item) => (isText(item) ? measure(item, frame, within) : item));
    const lines = items.filter((item) => item.kind === 'text');
    const starts = new Set(splitAtSpace(lines).map(([first]) => first));
    markListed(lines);

    for (const item of items) {
      if (item.kind !== 'text') {
        passage.figures.push(item);
        continue;
      }

      const followsTable = passage.figures.some(({ kind }) => kind === 'table');
      const goesOn = item === lines[0] ? runsOn(passage.lines, item) : !starts.has(item);

      if (followsTable || !goesOn) {
        passage = { lines: [], figures: [] };
        passages.push(passage);
      }
      passage.lines.push(item);
    }
  }
  return passages;
}

function splitAtSpace(lines: MeasuredLine[]): MeasuredLine[][] {
  const near = chunkWhile(
    lines,
    (above, below) => below.top - above.bottom <= widestLeading * below.size,
  );

  return near.flatMap((group) => {
    const pitches = pairsOf(group).map(([above, below]) =>
      isSameSize(above, below) ? middleOf(below) - middleOf(above) : Infinity,
    );

    return chunkWhile(group, (above, below) => {
      const index = group.indexOf(above);
      const closest = Math.min(...pitches.slice(Math.max(index - 1, 0), index + 2));

      return middleOf(below) - middleOf(above) <= closest + paragraphSpace * below.size;
    });
  });
}

/** Whether the first line of a frame goes on with the sentence that the frame before left open. */
function runsOn(lines: MeasuredLine[], next: MeasuredLine): boolean {
  const last = lines.at(-1);
  if (!last || lengthOf(lines) < shortestRunOn || endsSentence(last.text)) return false;
  if (!looksAlike(last, next)) return false;
  if (readsOn(last, next)) return isNearlyFull(last, next);

  const isProse = pairsOf(lines.slice(-3)).some(([above, below]) => readsOn(above, below));
  return isProse && isFull(last, next) && !startsEntry(next.text);
}
