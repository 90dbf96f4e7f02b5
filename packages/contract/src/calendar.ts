import { liturgicalColours, seasons, weekdays, type CalendarDay } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { LocalDate } from './fields';

const Celebration = z.object({
  id: z.string(),
  title: z.string(),
  colour: z.enum(liturgicalColours),
  rank: z.string(),
  rank_num: z.number(),
});

export const CalendarDayReply = z.object({
  date: LocalDate,
  weekday: z.enum(weekdays),
  season: z.enum(seasons),
  season_week: z.number().int(),
  celebrations: z.tuple([Celebration], Celebration),
  obligation: z.boolean(),
  fast: z.boolean(),
  abstinence: z.boolean(),
  has_vigil: z.boolean(),
}) satisfies z.ZodType<CalendarDay>;
