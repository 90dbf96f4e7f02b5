import { recurrenceOfRule, type EventFields, type Recurrence } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import { capitalised } from './date-formats';
import { dotted } from './dotted';
import { inEnglish } from './recurrence-words-en';
import { inSpanish } from './recurrence-words-es';
import { describeSeason } from './season-words';

const describers = { en: inEnglish, es: inSpanish };

/** As a secretary would say it: "First Friday of every month, until August 31, 2027". */
export function describeRecurrence(recurrence: Recurrence, start: string, language: Language) {
  return capitalised(describers[language](recurrence, start.slice(0, 10)));
}

/** The same, from a saved event's rule, with its season. */
export function describeRule(
  { rrule, start, season }: Pick<EventFields, 'rrule' | 'start' | 'season'>,
  timezone: string,
  language: Language,
) {
  return dotted(
    describeRecurrence(recurrenceOfRule(rrule, start, timezone), start, language),
    season && describeSeason(season, language),
  );
}
