import type { Occurrence } from '@parish/contract';
import { useRouter } from 'expo-router';
import { useFormat } from '../../../i18n/use-format';
import { OccurrenceEntry } from '../../events/occurrence-entry';

export function StaffOccurrenceRow({ occurrence }: { occurrence: Occurrence }) {
  const router = useRouter();
  const format = useFormat();
  const { parishId, eventId, originalStart, start } = occurrence;

  return (
    <OccurrenceEntry
      occurrence={occurrence}
      time={format.time(start)}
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
