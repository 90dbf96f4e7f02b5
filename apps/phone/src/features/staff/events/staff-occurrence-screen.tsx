import { OccurrenceParams, type ParishSummary, type StaffOccurrence } from '@parish/contract';
import { dotted } from '@parish/presentation';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { CancellationNotice } from '../../events/cancellation-notice';
import { useParish } from '../../parishes/use-parish';
import { OnlineOnly } from '../online-only';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { useStaffOccurrence } from './event-queries';
import { OccurrenceActions } from './occurrence-actions';
import { useEventWords } from './use-event-words';

export function StaffOccurrenceScreen() {
  const parish = useStaffParish();
  const params = OccurrenceParams.safeParse(useLocalSearchParams());

  if (!parish) return <StaffOnlyScreen />;

  return params.success ? <OneDate parish={parish} {...params.data} /> : <NotFoundScreen />;
}

function OneDate({
  parish,
  id,
  originalStart,
}: {
  parish: ParishSummary;
  id: string;
  originalStart: string;
}) {
  const { t } = useTranslation();
  const query = useStaffOccurrence(parish.id, id, originalStart);
  const category = query.data?.occurrence.category ?? 'event';

  // The summary needs the parish's churches, which need not wait for the event.
  useParish(parish.id);

  if (query.data && query.data.event.parishId !== parish.id) return <NotFoundScreen />;

  return (
    <Screen title={t(`events.category.${category}`)} onRefresh={query.refetch}>
      {query.data ? (
        <>
          <Summary parish={parish} {...query.data} />
          <OnlineOnly>
            <OccurrenceActions {...query.data} />
          </OnlineOnly>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

function Summary({ parish, event, occurrence }: StaffOccurrence & { parish: ParishSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useEventWords(parish);
  const { title, localDate, start, originalStart, cancelled, church, location } = occurrence;

  const movedFrom =
    !start.startsWith(originalStart) &&
    t('staffEvents.movedFrom', {
      date: format.date(originalStart.slice(0, 10), 'shortDay'),
      time: format.time(originalStart),
    });

  return (
    <>
      <View>
        <Text role="heading" variant="display">
          {title}
        </Text>
        <Text variant="title">{format.date(localDate, 'day')}</Text>
        <Text style={cancelled && { textDecorationLine: 'line-through' }}>
          {dotted(words.times(occurrence), format.foreignZone(start, parish.timezone))}
        </Text>
        <Text tone="faded">
          {dotted(words.recurrence(event), movedFrom, church?.name, location)}
        </Text>
      </View>
      <CancellationNotice occurrence={occurrence} />
    </>
  );
}
