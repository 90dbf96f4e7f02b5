import { calendarRegions, languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';

export const Id = z.string().min(1).max(64);

export const IdParams = z.object({ id: Id });

export const LocalDate = z.iso.date({
  error: 'must be a real date, written like 2027-03-14',
  abort: true,
});

export const DateParams = z.object({ date: LocalDate });

/** A parish's wall-clock time with its offset: `2027-03-14T08:00:00-05:00`. */
export const OffsetDateTime = z.iso.datetime({ offset: true });

export const Latitude = degreesInQuery(90);

export const Longitude = degreesInQuery(180);

export const LiturgyQuery = z.object({
  region: z.enum(calendarRegions).default('us'),
  language: z.enum(languages).default('en'),
});
export type LiturgyQuery = z.input<typeof LiturgyQuery>;

export function requiredText(maxLength: number) {
  return z.string().trim().min(1, 'must not be empty').max(maxLength);
}

// Not `z.coerce`, which would read an empty value as 0.
function degreesInQuery(max: number) {
  const message = `must be a number from -${max} to ${max}`;

  return z
    .string()
    .trim()
    .min(1, message)
    .transform(Number)
    .pipe(z.number(message).min(-max, message).max(max, message));
}
