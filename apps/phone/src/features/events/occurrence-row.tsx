import { isParishMass, type Occurrence, type ParishSummary } from '@parish/contract';
import { dotted, laterDayLabel } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { VigilLink } from '../readings/vigil-link';
import { OccurrenceEntry } from './occurrence-entry';
import { occurrenceHref, openedMassOf } from './occurrence-href';
import { liturgicalTimeOf } from './occurrences';
import { useOccurrenceTimes } from './use-occurrence-times';

interface Props {
  occurrence: Occurrence;
  /** Which of its days the row stands for. */
  date: string;
  parish: ParishSummary;
  /** For a list that mixes parishes. */
  namesParish: boolean;
  /** For a list that has no heading for each day. */
  day?: string;
  /** For what is under way, so that a latecomer knows how long is left. */
  showsEnd?: boolean;
}

export function OccurrenceRow({ occurrence, date, parish, namesParish, day, showsEnd }: Props) {
  const router = useRouter();
  const format = useFormat();
  const language = useLanguage();
  const timesOf = useOccurrenceTimes();
  const isMass = isParishMass(occurrence);

  const span = laterDayLabel(occurrence, date, language) ?? (showsEnd && timesOf(occurrence));
  const time = span
    ? dotted(span, format.foreignZone(occurrence.start, parish.timezone))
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
          massTime={liturgicalTimeOf(occurrence)}
          region={parish.calendarRegion}
          openedMass={openedMassOf(occurrence, parish)}
        />
      )}
    </OccurrenceEntry>
  );
}
