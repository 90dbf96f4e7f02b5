import { z } from 'zod';
import { Id, LocalDate, OffsetDateTime } from './fields';

export const eventCategories = ['mass', 'confession', 'adoration', 'event'] as const;
export type EventCategory = (typeof eventCategories)[number];

export const Occurrence = z.object({
  eventId: Id,
  parishId: Id,
  title: z.string(),
  category: z.enum(eventCategories),
  start: OffsetDateTime,
  end: OffsetDateTime,
  localDate: LocalDate,
  cancelled: z.boolean(),
  location: z.string().nullable(),
  notes: z.string().nullable(),
  /** An ISO 639 code such as `es`, where staff name the language. */
  language: z.string().nullable(),
});
export type Occurrence = z.infer<typeof Occurrence>;

export const Occurrences = z.object({ occurrences: z.array(Occurrence) });
