import { ranks } from '../../src/calendar/ranks';
import type { DraftYear } from '../draft';

const ranksInTheTable: Record<string, number> = {
  holy_monday: ranks.primaryDay,
  holy_tuesday: ranks.primaryDay,
  holy_wednesday: ranks.primaryDay,
  assumption_of_the_blessed_virgin_mary: ranks.solemnity,
  // Being the patronal feast of the United States does not lower it to a proper solemnity.
  immaculate_conception_of_the_blessed_virgin_mary: ranks.solemnity,
  baptism_of_the_lord: ranks.feastOfTheLord,
};

/** Puts the celebrations that romcal misplaces on their rows of the Table of Liturgical Days. */
export function rankByTheTable({ days }: DraftYear): void {
  for (const { own } of days) {
    own.rank = ranksInTheTable[own.id] ?? own.rank;
  }
}
