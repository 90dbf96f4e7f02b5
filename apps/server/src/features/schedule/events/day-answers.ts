import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';

/**
 * What staff have said of one occurrence on special days. Each answer names its date, so that it
 * follows a new hour, and lapses if the occurrence goes to another day.
 */
export const DayAnswers = z.object({
  /** The day of a feast for which they kept or cancelled it. The next two hold on that day only. */
  answeredFor: z.string().nullable(),
  /** Null leaves it to the hour. */
  countsForFeast: z.boolean().nullable(),
  passionLiturgy: z.boolean(),
  /** The dates on whose sheets they cancelled it. */
  daysOff: z.array(z.string()),
  /** The closed dates on which it takes place all the same. */
  daysOn: z.array(z.string()),
});
export type DayAnswers = z.infer<typeof DayAnswers>;

export const noAnswers: DayAnswers = {
  answeredFor: null,
  countsForFeast: null,
  passionLiturgy: false,
  daysOff: [],
  daysOn: [],
};

export function hasAnswers(change: DayAnswers): boolean {
  return !isDeepStrictEqual(DayAnswers.parse(change), noAnswers);
}
