import { daysBetween } from '@parish/liturgy/dates';
import { z } from 'zod';
import { Church } from './churches';
import { Id, LocalDate, OffsetDateTime } from './fields';
import { limits } from './limits';
import { weeksOfMonth } from './recurrence';
import { Season } from './season';

export const eventCategories = ['mass', 'confession', 'adoration', 'event'] as const;
export type EventCategory = (typeof eventCategories)[number];

/** The languages that an editor offers. */
export const eventLanguages = [
  'en',
  'es',
  'la',
  'vi',
  'pl',
  'ko',
  'tl',
  'pt',
  'fr',
  'it',
  'zh',
  'ht',
];

export const Occurrence = z.object({
  eventId: Id,
  /** Where "this and following" made the event, the one with which its series began. */
  firstEventId: Id.optional(),
  parishId: Id,
  title: z.string(),
  category: z.enum(eventCategories),
  /** True of a funeral, wedding or quinceañera, which is never offered as a Mass to go to. */
  occasion: z.boolean().optional(),
  start: OffsetDateTime,
  end: OffsetDateTime,
  localDate: LocalDate,
  /** Where its rule puts it, on the wall clock. This names the occurrence even after a move. */
  originalStart: z.string(),
  allDay: z.boolean(),
  repeats: z.boolean(),
  /** False for what happens once or yearly, and for a date that was given a time of its own. */
  routine: z.boolean(),
  /** Given for such as First Friday: 1 for the month's first such weekday, -1 for its last. */
  weekOfMonth: z.literal(weeksOfMonth).optional(),
  /** Given when its series holds for part of each year. */
  season: Season.optional(),
  /** True of Adoration that never stops, which only near me lists as a time. */
  perpetual: z.boolean().optional(),
  cancelled: z.boolean(),
  /** Given when the Church's calendar cancelled it, and not the parish. */
  cancelReason: z.enum(['triduum']).optional(),
  /** The days on which an event of several days is off, though it runs on the others. */
  cancelledDates: z.array(LocalDate).optional(),
  /** True of a regular time on a special day, until staff keep or cancel it for that day. */
  unconfirmed: z.boolean().optional(),
  /** The date of the holy day, Ash Wednesday, Christmas or Easter for which this Mass counts. */
  countsFor: LocalDate.optional(),
  /** True of what staff have named as Good Friday's liturgy. */
  passionLiturgy: z.boolean().optional(),
  /** What a Mass is offered for. Near me leaves it out. */
  intention: z.string().optional(),
  /** Null at the parish's own address. */
  church: Church.nullable(),
  location: z.string().nullable(),
  notes: z.string().nullable(),
  /** An ISO 639 code such as `es`, where staff name the language. */
  language: z.string().nullable(),
});
export type Occurrence = z.infer<typeof Occurrence>;

/** A Mass that is offered to everyone, which a funeral or a wedding is not. */
export function isParishMass({ category, occasion }: Pick<Occurrence, 'category' | 'occasion'>) {
  return category === 'mass' && !occasion;
}

/**
 * True if it starts on the date, or began earlier and has not ended by the date's first minute.
 * A Mass that runs past midnight is no Mass of the next day.
 */
export function runsOn(
  {
    localDate,
    end,
    category,
    allDay,
  }: Pick<Occurrence, 'localDate' | 'end' | 'category' | 'allDay'>,
  date: string,
): boolean {
  if (category === 'mass' && !allDay) return localDate === date;

  return localDate === date || (localDate < date && end.slice(0, 16) > `${date}T00:00`);
}

/** An event of several days may be off on one of them. As seen on that day, it is cancelled. */
export function asSeenOn(date: string, occurrence: Occurrence): Occurrence {
  return occurrence.cancelledDates?.includes(date)
    ? { ...occurrence, cancelled: true }
    : occurrence;
}

export function runningOn(date: string, occurrences: Occurrence[]): Occurrence[] {
  return occurrences.filter((each) => runsOn(each, date)).map((each) => asSeenOn(date, each));
}

/** What runs on each of the dates. A date on which nothing does is left out. */
export function runningByDate(dates: string[], occurrences: Occurrence[]) {
  const byDate = new Map<string, Occurrence[]>();

  for (const date of dates) {
    const running = runningOn(date, occurrences);
    if (running.length > 0) byDate.set(date, running);
  }
  return byDate;
}

export const Occurrences = z.object({ occurrences: z.array(Occurrence) });

export const EventDate = LocalDate.refine((date) => date >= '1980' && date < '2200', {
  error: 'must be in the years 1980 to 2199',
  abort: true,
});

export const OccurrencesQuery = z
  .object({
    parishIds: z
      .string()
      .describe('Ids with commas between them')
      .transform((list) => list.split(',').filter((id) => id !== ''))
      .pipe(z.array(Id).max(limits.favoriteParishes)),
    from: EventDate,
    to: EventDate,
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before the first date',
  })
  .refine(({ from, to }) => daysBetween(from, to) <= limits.eventRangeDays, {
    path: ['to'],
    error: `must be at most ${limits.eventRangeDays} days after the first date`,
  });
export type OccurrencesQuery = z.infer<typeof OccurrencesQuery>;

export const CurrentDateQuery = z.object({
  eventId: Id.describe('The event, or the first event of its series'),
  date: EventDate.describe('Where its rule put it'),
});
export type CurrentDateQuery = z.infer<typeof CurrentDateQuery>;

export const CurrentDate = z.object({ date: LocalDate });
