import type { DayReadings, Passage, Reading, Translation } from '@parish/contract';
import type { AppointedPassage, AppointedReading, AppointedSet } from '@parish/liturgy/lectionary';
import type { Language } from '@parish/liturgy/vocabulary';
import { citedPassages, passageAtMass } from './cited-passages';
import { hymnCredits, hymnPassage } from './sequence-hymns';
import type { WordingOf } from './wordings';

export interface AppointedDay {
  date: string;
  language: Language;
  sets: AppointedSet[];
  /** The season's "Alleluia", or what Lent sings in its place. */
  acclamation: string;
}

/** Adds the text to each of a day's citations. */
export function toDayReadings(day: AppointedDay, wordingOf: WordingOf): DayReadings {
  return {
    date: day.date,
    sets: day.sets.map((set) => ({
      celebrationId: set.celebration.id,
      celebrationTitle: set.celebration.title,
      mass: set.mass,
      fromWeekday: set.fromWeekday,
      common: set.common,
      readings: toReadings(set.readings, day.acclamation, wordingOf),
      sequence: set.sequence && {
        ...hymnPassage(set.sequence.hymn, day.language),
        optional: set.sequence.optional,
      },
    })),
    translations: translationsUsed(day, wordingOf),
  };
}

function toReadings(
  readings: AppointedReading[],
  acclamation: string,
  wordingOf: WordingOf,
): Reading[] {
  return readings.map((reading) => {
    const worded = (appointed: AppointedPassage) => {
      const passage = toPassage(appointed, reading.kind, wordingOf);
      return reading.kind === 'acclamation' ? withAcclamation(passage, acclamation) : passage;
    };

    return {
      kind: reading.kind,
      procession: reading.procession,
      ...worded(reading),
      alternatives: reading.alternatives.map((other) => ({
        ...worded(other),
        shorterForm: other.shorterForm,
      })),
    };
  });
}

function toPassage(
  { citation, response }: AppointedPassage,
  kind: Reading['kind'],
  wordingOf: WordingOf,
): Passage {
  const wording = wordingOf(passageAtMass(citation, kind));
  const passage = {
    citation,
    text: wording?.text ?? null,
    translation: wording?.translation.name ?? null,
  };
  if (!response) return passage;

  const refrain = wordingOf(passageAtMass(response, 'response'));

  return { ...passage, response: { citation: response, text: refrain?.text ?? null } };
}

function withAcclamation(passage: Passage, acclamation: string): Passage {
  return passage.citation
    ? { ...passage, response: { citation: '', text: acclamation } }
    : { ...passage, text: acclamation };
}

function translationsUsed({ sets, language }: AppointedDay, wordingOf: WordingOf): Translation[] {
  const translations = new Map<string, Translation>();

  for (const passage of citedPassages(sets)) {
    const translation = wordingOf(passage)?.translation;
    if (translation) translations.set(translation.name, translation);
  }

  if (sets.some(({ sequence }) => sequence)) {
    translations.set(hymnCredits[language].name, hymnCredits[language]);
  }

  return [...translations.values()];
}
