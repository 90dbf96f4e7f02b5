import { Id } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { useParish } from '../parishes/use-parish';
import { wholeSeriesOf } from '../reminders/chosen-occurrences';
import { EventLink, findLinked } from '../reminders/event-link';
import { useOccurrencesAround } from '../reminders/use-occurrences-around';
import { EventDetails } from './event-details';

const Params = EventLink.extend({ id: Id });

export function EventDetailScreen() {
  const params = Params.safeParse(useLocalSearchParams());

  return params.success ? <EventDetail {...params.data} /> : <NotFoundScreen />;
}

function EventDetail({ id, ...link }: EventLink & { id: string }) {
  const { t } = useTranslation();
  const parish = useParish(link.parishId);
  const originalDate = link.originalStart?.slice(0, 10) ?? link.date;
  const query = useOccurrencesAround(link.parishId, id, originalDate);
  const { occurrences } = query;
  const occurrence = findLinked(link, wholeSeriesOf(id, occurrences));

  function body() {
    if (!occurrence && !query.isLoaded) return <QueryFallback query={query} />;
    if (!occurrence) return <EmptyState icon="calendar-clear-outline" message={t('events.gone')} />;
    if (!parish.data) return <QueryFallback query={parish} />;

    return <EventDetails occurrence={occurrence} parish={parish.data} occurrences={occurrences} />;
  }

  return (
    <Screen
      title={t(`events.category.${occurrence?.category ?? 'event'}`)}
      hasSavedContent={occurrence !== undefined && parish.data !== undefined}
      onRefresh={query.refetch}
    >
      {body()}
    </Screen>
  );
}
