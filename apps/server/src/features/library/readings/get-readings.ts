import type { DayReadings } from '@parish/contract';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import type { CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { plainAcclamation } from './acclamations';
import { citedPassages } from './cited-passages';
import { toDayReadings, type AppointedDay } from './day-readings';
import { loadWordings } from './wordings';

interface Reader {
  region: CalendarRegion;
  language: Language;
}

export async function getReadings(
  { db }: Context,
  date: string,
  reader: Reader,
): Promise<DayReadings> {
  const day = appointedDay(date, reader);
  const wordingOf = await loadWordings(db, reader.language, citedPassages(day.sets));

  return toDayReadings(day, wordingOf);
}

export async function listReadings(
  { db }: Context,
  { from, to, ...reader }: Reader & { from: string; to: string },
): Promise<DayReadings[]> {
  const days = datesBetween(from, to).map((date) => appointedDay(date, reader));
  const passages = days.flatMap((day) => citedPassages(day.sets));
  const wordingOf = await loadWordings(db, reader.language, passages);

  return days.map((day) => toDayReadings(day, wordingOf));
}

function appointedDay(date: string, { region, language }: Reader): AppointedDay {
  const day = getCalendarDay(date, region, language);

  return {
    date,
    language,
    sets: appointedReadings(day, region),
    acclamation: plainAcclamation(day, language),
  };
}
