import { daysBetween } from '@parish/liturgy/dates';
import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { Artwork } from './art';
import { Id, LocalDate, requiredText } from './fields';
import { limits } from './limits';
import { SaintOfDay } from './saints';

export const Devotional = z.object({
  date: LocalDate,
  celebration: z.string(),
  /** The language of the theme, scripture and reflection. */
  language: z.enum(languages),
  /** On a day that the publisher missed, the celebration. */
  theme: z.string(),
  /** Empty on a missed day when the server has no Bible. */
  scripture: z.string(),
  citation: z.string(),
  /** On a missed day, the texts of its saints and feasts, or empty if it has none. */
  reflection: z.string(),
  /** Null when the library has no picture to offer. */
  photoUrl: z.string().nullable(),
  photo: Artwork.nullable(),
  /** As in the day's readings, so that Home need not fetch those. */
  saints: z.array(SaintOfDay).optional(),
  /** The painting of the day's feast or season, which opens Home. Null when the library has none. */
  painting: Artwork.nullish(),
});
export type Devotional = z.infer<typeof Devotional>;

export const DevotionalWording = z.object({
  theme: requiredText(limits.titleLength),
  scripture: requiredText(limits.descriptionLength),
  citation: requiredText(limits.nameLength),
  reflection: requiredText(limits.reflectionLength),
});
export type DevotionalWording = z.infer<typeof DevotionalWording>;

export const DevotionalEdit = z.object({
  en: DevotionalWording,
  es: DevotionalWording.nullable(),
  /** Null leaves it to the season. */
  photoId: Id.nullable(),
  /** 0 for a date that has no devotional yet. */
  version: z.int32().min(0),
});
export type DevotionalEdit = z.infer<typeof DevotionalEdit>;

export const EditableDevotional = DevotionalEdit.extend({ date: LocalDate });
export type EditableDevotional = z.infer<typeof EditableDevotional>;

export const EditableDevotionals = z.object({ devotionals: z.array(EditableDevotional) });

/** Both dates are included. */
export const DevotionalsQuery = z
  .object({ from: LocalDate, to: LocalDate })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before the first date',
  })
  .refine(({ from, to }) => daysBetween(from, to) <= limits.devotionalRangeDays, {
    path: ['to'],
    error: `must be at most ${String(limits.devotionalRangeDays)} days after the first date`,
  });
export type DevotionalsQuery = z.infer<typeof DevotionalsQuery>;
