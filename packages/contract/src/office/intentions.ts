import { z } from 'zod';
import { EventDate, Occurrence } from '../events';
import { Id, LocalDate, requiredText } from '../fields';
import { Intention } from '../intentions';
import { limits } from '../limits';
import { WallTime } from '../wall-time';

export const IntentionWeekParams = z.object({ id: Id, date: EventDate });

export const IntentionWeek = z.object({
  days: z.array(
    z.object({
      date: LocalDate,
      celebration: z.string().nullable(),
      masses: z.array(Occurrence),
      /** The intentions whose Mass is no longer in the calendar. */
      withoutMass: z.array(Intention),
    }),
  ),
});
export type IntentionWeek = z.infer<typeof IntentionWeek>;

export const IntentionSearch = z.object({ q: requiredText(limits.searchMaxLength) });

export const Intentions = z.object({ intentions: z.array(Intention) });

export const FreeMassesQuery = z.object({
  from: WallTime.optional().describe('The earliest start. What has begun is never free'),
  on: z.enum(['anyDay', 'sunday']).default('anyDay').describe('Sunday includes its vigil'),
});
export type FreeMassesQuery = z.input<typeof FreeMassesQuery>;
