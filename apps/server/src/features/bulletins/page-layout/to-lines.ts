import { cleanRuns } from './clean-runs';
import { closeGaps } from './close-gaps';
import type { TextLine } from './items';
import { joinRuns } from './join-runs';
import type { Run } from './page';

/** Takes runs that have one angle, and gives their lines in the file's order. */
export function toLines(runs: Run[]): TextLine[] {
  return closeGaps(joinRuns(cleanRuns(runs)));
}
