import type { Common, Mass, Weekday } from '../vocabulary';
import type { SundayCycle } from './cycles';

export type Passage = string | { citation: string; response?: string; shorterForm?: boolean };

/** One passage, or the usual one followed by those that may replace it. */
export type Choice = Passage | [Passage, ...Passage[]];

/** A first reading with the psalm that answers it. */
export interface Lesson {
  first: Choice;
  psalm: Choice;
}

export interface Gospel {
  /** Absent where the verse is not scripture, or is not known. */
  acclamation?: Choice;
  gospel: Choice;
}

export interface Readings extends Lesson, Gospel {
  /** The Gospel that is read before Palm Sunday's procession. */
  procession?: Choice;
  second?: Choice;
  /** The Common that these were chosen from. */
  common?: Common;
}

/** The vigils of Easter and Pentecost, which have several lessons before the epistle. */
export interface LongVigil {
  lessons: Lesson[];
  second: Choice;
  /** A whole psalm sung as the acclamation. */
  alleluiaPsalm?: Choice;
  gospel: Choice;
}

export interface NamedMass {
  mass: Mass;
  readings: Readings | LongVigil;
}

/** By celebration id. Some have the same readings in every year. */
export type Celebrations = Record<string, Readings | Record<SundayCycle, Readings>>;

/** By week of the season. */
export type Sundays = Record<number, Record<SundayCycle, Readings>>;

/** By week of the season. */
export type Weekdays<Entry> = Record<number, Partial<Record<Weekday, Entry>>>;
