import type { Occurrence } from '@parish/contract';
import { laterDayLabel } from '@parish/presentation';
import { useRouter } from 'expo-router';
import { useFormat } from '../../../i18n/use-format';
import { useLanguage } from '../../../i18n/use-language';
import { OccurrenceEntry } from '../../events/occurrence-entry';

interface Props {
  occurrence: Occurrence;
  /** Which of its days the row stands for. */
  date: string;
}

export function StaffOccurrenceRow({ occurrence, date }: Props) {
  const router = useRouter();
  const format = useFormat();
  const language = useLanguage();
  const { parishId, eventId, originalStart, start } = occurrence;

  return (
    <OccurrenceEntry
      occurrence={occurrence}
      time={laterDayLabel(occurrence, date, language) ?? format.time(start)}
      icon="chevron-forward"
      onPress={() =>
        router.push({
          pathname: '/staff/[parishId]/events/[id]',
          params: { parishId, id: eventId, originalStart },
        })
      }
    />
  );
}
