import { boundsOf, isLevel, middleOf, widthOf } from './geometry';
import { isSameSize, type TextLine, usualSize } from './items';
import { isLetterSpaced } from './letter-spacing';
import { median, pairsOf } from './lists';
import type { Run } from './page';
import { isBullet } from './wording';

type NumberedRun = Run & { order: number };

const narrowestSpace = 0.16;
const widestSpace = 0.4;
const deepestOverlap = 0.5;
const widestBulletGap = 3;

/** Raised or lowered text, such as "th", is at most this share of its line's size. */
const largestScript = 0.75;

/** In points. Lines are filed in bands of this height, so that a run looks at few of them. */
const bandHeight = 3;
const nearbyBands = [0, -1, 1, -2, 2, -3, 3];

/** Joins runs that touch or are a space apart, wherever they are in the file. */
export function joinRuns(runs: Run[]): TextLine[] {
  const fromLeft = runs.map((run, order) => ({ ...run, order })).sort((a, b) => a.left - b.left);
  const lines: NumberedRun[][] = [];
  const lineByBand = new Map<number, NumberedRun[]>();

  for (const run of fromLeft) {
    const band = Math.round(middleOf(run) / bandHeight);
    const nearby = nearbyBands.map((offset) => lineByBand.get(band + offset));
    const line = nearby.find((candidate) => candidate && continues(candidate, run)) ?? [];

    if (line.length === 0) lines.push(line);
    line.push(run);
    lineByBand.set(band, line);
  }
  return lines.map(toLine).sort((a, b) => a.order - b.order);
}

function continues(line: Run[], run: Run): boolean {
  const last = line.at(-1);
  if (!last || !line.slice(-3).some((earlier) => isLevel(earlier, run))) return false;

  const size = Math.max(last.size, run.size);
  const widest = line.length === 1 && isBullet(last.text) ? widestBulletGap : widestSpace;
  const gap = run.left - last.right;

  return gap >= -deepestOverlap * size && gap <= widest * size;
}

function toLine(runs: NumberedRun[]): TextLine {
  const lettered = runs.filter(({ text }) => /[\p{L}\d]/u.test(text));
  const words = lettered.length > 0 ? lettered : runs;

  const largest = words.reduce((most, run) => Math.max(most, run.size), 0);
  const isScript = (run: Run) => run.size <= largestScript * largest && widthOf(run) < 2 * largest;
  const fullSized = words.filter((run) => !isScript(run));
  const isCapitals = !fullSized.some(({ text }) => /\p{Ll}/u.test(text));

  // Small capitals are set in the size of their large ones.
  const size = isCapitals ? largest : usualSize(fullSized);
  const usual = words.filter((run) => run.size === size);
  const { left, right } = boundsOf(runs);

  return {
    ...boundsOf(usual),
    kind: 'text',
    left,
    right,
    size,
    text: textOf(runs),
    isBold: words.every(({ isBold }) => isBold),
    startsBold: words[0]?.isBold ?? false,
    endsBold: words.at(-1)?.isBold ?? false,
    order: median(usual.map(({ order }) => order)),
  };
}

function textOf(runs: Run[]): string {
  const gaps = pairsOf(runs).map(([before, after]) => after.left - before.right);
  const tracking = isLetterSpaced(runs.map(({ text }) => text)) ? Math.max(median(gaps), 0) : 0;

  const parts = runs.map((run, index) => {
    const before = runs[index - 1];
    if (!before) return isBullet(run.text) ? '• ' : run.text;

    if (areCents(before, run)) return `.${run.text}`;

    const isApart =
      run.left - before.right - tracking > narrowestSpace * Math.max(before.size, run.size);
    return isApart || lacksSpace(before, run) ? ` ${run.text}` : run.text;
  });
  return parts.join('').replace('  ', ' ').trim();
}

/** A price may have small raised cents in place of a point. */
function areCents(before: Run, after: Run): boolean {
  return /\$\d+$/.test(before.text) && /^\d\d$/.test(after.text) && !isSameSize(before, after);
}

/** Some programs count a closing space in a run's width, so that two words seem to touch. */
function lacksSpace(before: Run, after: Run): boolean {
  const seam = `${before.text.slice(-3)}|${after.text.slice(0, 2)}`;
  if (/\p{Ll}{3}\|\p{Lu}\p{L}|\p{Lu}{3}\|\p{Ll}{2}|[,;]\|\p{L}/u.test(seam)) return true;

  const changesStyle =
    before.isBold !== after.isBold ||
    before.isItalic !== after.isItalic ||
    !isSameSize(before, after);
  const endsWord = /(\p{L}{2}|\p{L}[.,:;!?])$/u.test(before.text);

  return changesStyle && endsWord && /^[\p{L}\d]/u.test(after.text);
}
