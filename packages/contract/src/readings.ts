import { daysBetween } from '@parish/liturgy/dates';
import { commons, masses, readingKinds } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LiturgyQuery, LocalDate } from './fields';
import { limits } from './limits';
import { SaintOfDay } from './saints';

export const Passage = z.object({
  /** Empty for an acclamation that is not scripture. */
  citation: z.string(),
  /** Plain text: a line break ends a line of poetry, a blank line a stanza or paragraph. */
  text: z.string().nullable(),
  /** The `name` of one of the reply's `translations`. */
  translation: z.string().nullable(),
  /** A psalm's refrain, where it is known, or the "Alleluia" around an acclamation's verse. */
  response: z.object({ citation: z.string(), text: z.string().nullable() }).optional(),
});
export type Passage = z.infer<typeof Passage>;

export const Reading = Passage.extend({
  kind: z.enum(readingKinds),
  /** Marks the Gospel that is read before Palm Sunday's procession. */
  procession: z.boolean().optional(),
  alternatives: z.array(Passage.extend({ shorterForm: z.boolean() })),
});
export type Reading = z.infer<typeof Reading>;

export const ReadingSet = z.object({
  celebrationId: z.string(),
  celebrationTitle: z.string(),
  mass: z.enum(masses),
  /** True for a saint who is only commemorated, and so takes the weekday's readings. */
  fromWeekday: z.boolean(),
  /** The Common that the readings were chosen from, for a saint who has none appointed. */
  common: z.enum(commons).optional(),
  /** In the order they are read. */
  readings: z.array(Reading),
  /** The hymn before the acclamation at Easter and Pentecost. It is cited by its Latin title. */
  sequence: Passage.extend({ optional: z.boolean() }).optional(),
});
export type ReadingSet = z.infer<typeof ReadingSet>;

export const Translation = z.object({
  name: z.string(),
  /** The copyright or credit line. */
  notice: z.string(),
  /** False for a public-domain Bible, whose wording differs from what is heard at Mass. */
  readAtMass: z.boolean(),
});
export type Translation = z.infer<typeof Translation>;

export const DayReadings = z.object({
  date: LocalDate,
  /** The day's usual Mass comes first. */
  sets: z.array(ReadingSet),
  translations: z.array(Translation),
  /** In the order of the day's celebrations. Readings that 0.1.0 saved have none. */
  saints: z.array(SaintOfDay).optional(),
});
export type DayReadings = z.infer<typeof DayReadings>;

export const ReadingsRange = z.object({ days: z.array(DayReadings) });

/** Both dates are included. */
export const ReadingsRangeQuery = LiturgyQuery.extend({ from: LocalDate, to: LocalDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before the first date',
  })
  .refine(({ from, to }) => daysBetween(from, to) <= limits.readingsRangeDays, {
    path: ['to'],
    error: `must be at most ${String(limits.readingsRangeDays)} days after the first date`,
  });
export type ReadingsRangeQuery = z.input<typeof ReadingsRangeQuery>;
