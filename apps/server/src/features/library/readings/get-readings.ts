import type { DayReadings } from '@parish/contract';
import { datesBetween } from '@parish/liturgy/dates';
import { appointedReadings } from '@parish/liturgy/lectionary';
import type { CalendarDay, CalendarRegion, Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { getCalendarDay } from '../calendar/get-calendar-day';
import { loadSaints } from '../saints/saints-of-day';
import { citedPassages } from './cited-passages';
import { type AppointedDay, toDayReadings } from './day-readings';
import { loadWordings } from './wordings';

export interface Reader {
  region: CalendarRegion;
  language: Language;
}

const alleluia: Record<Language, string> = {
  en: 'Alleluia, alleluia.',
  es: 'Aleluya, aleluya.',
};

const lentenAcclamation: Record<Language, string> = {
  en: 'Praise to you, Lord Jesus Christ, King of endless glory!',
  es: 'Honor y gloria a ti, Señor Jesús.',
};

export async function getReadings(
  { db }: Context,
  date: string,
  reader: Reader,
): Promise<DayReadings> {
  const day = appointedDay(date, reader);
  const [wordingOf, saintsOn] = await Promise.all([
    loadWordings(db, reader.language, citedPassages(day.sets)),
    loadSaints(db, [date], reader),
  ]);

  return { ...toDayReadings(day, wordingOf), saints: saintsOn(date) };
}

export async function listReadings(
  { db }: Context,
  { from, to, ...reader }: Reader & { from: string; to: string },
): Promise<DayReadings[]> {
  const dates = datesBetween(from, to);
  const days = dates.map((date) => appointedDay(date, reader));
  const passages = days.flatMap((day) => citedPassages(day.sets));
  const [wordingOf, saintsOn] = await Promise.all([
    loadWordings(db, reader.language, passages),
    loadSaints(db, dates, reader),
  ]);

  return days.map((day) => ({ ...toDayReadings(day, wordingOf), saints: saintsOn(day.date) }));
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

/** Alleluia is not sung from Ash Wednesday until the Easter Vigil, even on a solemnity. */
function plainAcclamation(day: CalendarDay, language: Language): string {
  const isBeforeVigil = day.season === 'triduum' && ['thursday', 'friday'].includes(day.weekday);

  return day.season === 'lent' || isBeforeVigil ? lentenAcclamation[language] : alleluia[language];
}
