import type { Occurrence } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { TFunction } from 'i18next';
import type { SavedParish } from '../../data/saved-parish';
import type { Reminder } from '../../device/reminder-schedule';
import type { Calendar } from '../liturgy/phones-calendar';
import type { BegunNovena } from '../prayers/begun-novenas';
import type { ReminderChoices } from './reminder-choices';

export interface LoadedMonth {
  parishId: string;
  month: string;
  occurrences: Occurrence[];
  /** In milliseconds since 1970. */
  fetchedAt: number;
}

/** All that the plan of reminders depends on. */
export interface Situation {
  now: Date;
  /** The phone's. */
  timeZone: string;
  choices: ReminderChoices;
  novenas: BegunNovena[];
  /** The first is the one whose calendar Readings follows. */
  favorites: SavedParish[];
  calendar: Calendar;
  /** A parish's month that has not loaded is absent, which is not the same as empty. */
  months: LoadedMonth[];
  /** The choices of which some times have not loaded. */
  waitingChoiceIds: string[];
  /** What the phone has scheduled so far. */
  pending: Reminder[];
  /** Those that have shown, saying that an event is on, until it starts. */
  announced: Reminder[];
  t: TFunction;
  language: Language;
  locale: string;
}
