import { z } from 'zod';
import { LocalDate } from '../fields';
import { Reach } from '../messages';

/** Here `people` counts only those whom at least one channel reaches. */
const DayReach = Reach.extend({ date: LocalDate });
export type DayReach = z.infer<typeof DayReach>;

export const ReachHistory = z.object({
  today: DayReach,
  /** The days of the past year on which the parish was counted, oldest first. */
  earlier: z.array(DayReach),
});
export type ReachHistory = z.infer<typeof ReachHistory>;
