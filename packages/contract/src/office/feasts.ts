import { liturgicalColours } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LiturgyQuery, LocalDate } from '../fields';

export const FeastsQuery = LiturgyQuery.pick({ region: true });
export type FeastsQuery = z.input<typeof FeastsQuery>;

const FeastDay = z.object({
  date: LocalDate,
  title: z.string(),
  colour: z.enum(liturgicalColours),
});
export type FeastDay = z.infer<typeof FeastDay>;

export const Feasts = z.object({ feasts: z.array(FeastDay) });
