import type { Occurrence, ParishSummary } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useFormat } from '../../i18n/use-format';
import { VigilLink } from '../liturgy/vigil-link';
import { OccurrenceEntry } from './occurrence-entry';
import { occurrenceHref } from './occurrence-href';
import { startTimeOf } from './occurrences';

interface Props {
  occurrence: Occurrence;
  parish: ParishSummary;
  /** For a list that mixes parishes. */
  namesParish: boolean;
  /** For a list that has no heading for each day. */
  day?: string;
}

export function OccurrenceRow({ occurrence, parish, namesParish, day }: Props) {
  const router = useRouter();
  const format = useFormat();
  const isMass = occurrence.category === 'mass';

  return (
    <OccurrenceEntry
      occurrence={occurrence}
      day={day}
      time={format.parishTime(occurrence.start, parish.timezone)}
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
