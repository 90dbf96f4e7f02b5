import type { Passage, Reading, ReadingSet } from '@parish/contract';
import type { TFunction } from 'i18next';

export type Choice = Passage & { shorterForm?: boolean };

interface Part {
  heading: string;
  /** The usual passage, then any that may replace it. */
  choices: [Choice, ...Choice[]];
}

/** What is read or sung at one Mass, in order. A sequence comes before the Gospel Acclamation. */
export function partsOfSet(t: TFunction, set: ReadingSet): Part[] {
  const parts: Part[] = [];

  for (const reading of set.readings) {
    if (set.sequence && reading.kind === 'acclamation') {
      const heading = set.sequence.optional
        ? t('readings.optionalSequence')
        : t('readings.sequence');
      parts.push({ heading, choices: [set.sequence] });
    }

    parts.push({
      heading: headingOf(t, reading, set),
      choices: [reading, ...reading.alternatives],
    });
  }

  return parts;
}

/** The long vigils number their Old Testament readings, and call the one from Paul the Epistle. */
function headingOf(t: TFunction, reading: Reading, set: ReadingSet) {
  const firstReadings = set.readings.filter(({ kind }) => kind === 'first');
  const isLongVigil = firstReadings.length > 1;

  if (reading.procession) return t('readings.procession');
  if (isLongVigil && reading.kind === 'second') return t('readings.epistle');
  if (isLongVigil && reading.kind === 'first') {
    return t('readings.numbered', { number: firstReadings.indexOf(reading) + 1 });
  }

  return t(`readings.kind.${reading.kind}`);
}
