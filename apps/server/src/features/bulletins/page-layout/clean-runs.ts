import { withPlainCapitals } from './drop-capitals';
import { widthOf } from './geometry';
import type { Run } from './page';

const furthestShadow = 0.2;
const leaders = /(?:[.·] ?){5,}|(?:… ?){2,}\.*/g;

/** Undoes what a page's design did to its text: shadows, dot leaders and drop capitals. */
export function cleanRuns(runs: Run[]): Run[] {
  return withPlainCapitals(withoutShadows(runs).flatMap(splitAtLeaders));
}

/** A shadow, an outline or an imitation of bold draws the same text again, almost in place. */
function withoutShadows(runs: Run[]): Run[] {
  const keptBySquare = new Map<string, Run>();

  return runs.filter((run) => {
    const reach = Math.min(furthestShadow * run.size, widthOf(run) / 2);
    const square = (across: number, down: number) =>
      `${Math.floor(run.left / reach) + across} ${Math.floor(run.top / reach) + down} ${run.text}`;

    const isCopy = [-1, 0, 1]
      .flatMap((across) => [-1, 0, 1].map((down) => keptBySquare.get(square(across, down))))
      .some((kept) => kept && Math.hypot(kept.left - run.left, kept.top - run.top) < reach);

    if (!isCopy) keptBySquare.set(square(0, 0), run);
    return !isCopy;
  });
}

/** Leaves a gap where the dots were, as a tab would. */
function splitAtLeaders(run: Run): Run[] {
  const spaced = run.text.replaceAll(leaders, (dots) => '\t'.repeat(dots.length));
  if (spaced === run.text) return [run];

  const placeOf = (index: number) => run.left + (widthOf(run) * index) / spaced.length;

  return [...spaced.matchAll(/\S[^\t]*/g)].map(({ 0: text, index }) => ({
    ...run,
    text: text.trim(),
    left: placeOf(index),
    right: placeOf(index + text.length),
  }));
}
