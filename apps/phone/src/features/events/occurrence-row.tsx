import type { Occurrence, ParishSummary } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useFormat } from '../../i18n/use-format';
import { VigilLink } from '../readings/vigil-link';
import { OccurrenceEntry } from './occurrence-entry';
import { occurrenceHref } from './occurrence-href';
import { startTimeOf } from './occurrences';
import { useOccurrenceTimes } from './use-occurrence-times';

interface Props {
  occurrence: Occurrence;
  parish: ParishSummary;
  /** For a list that mixes parishes. */
  namesParish: boolean;
  /** For a list that has no heading for each day. */
  day?: string;
  /** For what is under way, so that a latecomer knows how long is left. */
  showsEnd?: boolean;
}

export function OccurrenceRow({ occurrence, parish, namesParish, day, showsEnd }: Props) {
  const router = useRouter();
  const format = useFormat();
  const timesOf = useOccurrenceTimes();
  const isMass = occurrence.category === 'mass';

  const time = showsEnd
    ? dotted(timesOf(occurrence), format.foreignZone(occurrence.start, parish.timezone))
    : format.parishTime(occurrence.start, parish.timezone);

  return (
    <OccurrenceEntry
      occurrence={occurrence}
      day={day}
      time={time}
      parishName={namesParish ? parish.name : undefined}
      icon={isMass ? 'book-outline' : 'chevron-forward'}
      onPress={() => router.push(occurrenceHref(occurrence, parish))}
    >
      {isMass && !occurrence.cancelled && (
        <VigilLink
          date={occurrence.localDate}
          massTime={startTimeOf(occurrence)}
          region={parish.calendarRegion}
        />
      )}
    </OccurrenceEntry>
  );
}
