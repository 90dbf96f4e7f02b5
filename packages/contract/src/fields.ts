import { calendarRegions, languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';

export const Id = z.string().min(1).max(64);

export const IdParams = z.object({ id: Id });

export const LocalDate = z.iso.date('must be a real date, written like 2027-03-14');

export const DateParams = z.object({ date: LocalDate });

/** A parish's wall-clock time with its offset: `2027-03-14T08:00:00-05:00`. */
export const OffsetDateTime = z.iso.datetime({ offset: true });

export const LiturgyQuery = z.object({
  region: z.enum(calendarRegions).default('us'),
  language: z.enum(languages).default('en'),
});
export type LiturgyQuery = z.input<typeof LiturgyQuery>;
