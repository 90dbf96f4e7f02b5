import type { Parish, StandingNote } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import type { Language } from '@parish/liturgy/vocabulary';
import { dotted } from './dotted';
import { dayLabel } from './schedule-rows';

const wording = {
  en: {
    name: 'Perpetual Adoration',
    from: (day: string) => `From ${day}`,
    closedOn: (day: string) => `Closed ${day}`,
    triduum: 'Closed from Holy Thursday evening until Easter',
  },
  es: {
    name: 'Adoración perpetua',
    from: (day: string) => `Desde el ${day}`,
    closedOn: (day: string) => `Cerrada el ${day}`,
    triduum: 'Cerrada desde la tarde del Jueves Santo hasta la Pascua',
  },
} satisfies Record<Language, object>;

/** The notes for the week that begins on a date: Perpetual Adoration, then the parish's own words. */
export function standingNotesOf(
  parish: Parish,
  firstDay: string,
  language: Language,
): StandingNote[] {
  const words = wording[language];
  const lastDay = addDays(firstDay, 6);
  const week = datesBetween(firstDay, lastDay);

  const perpetual = parish.perpetualAdoration
    .filter(({ since }) => since <= lastDay)
    .map(({ churchId, location, notes, since, closedDates, triduumDates }) =>
      dotted(
        words.name,
        parish.churches.find(({ id }) => id === churchId)?.name,
        location,
        notes,
        since > firstDay && words.from(dayLabel(since, language)),
        ...week.map(
          (date) => closedDates.includes(date) && words.closedOn(dayLabel(date, language)),
        ),
        week.some((date) => triduumDates.includes(date)) && words.triduum,
      ),
    );

  return [
    ...[...new Set(perpetual)].map((text) => ({ category: 'adoration' as const, text })),
    ...parish.standingNotes,
  ];
}
