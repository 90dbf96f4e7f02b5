import { Id, LocalDate } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../data/current-time';
import { EmptyState } from '../../ui/empty-state';
import { NotFoundScreen } from '../../ui/not-found-screen';
import { QueryFallback } from '../../ui/query-fallback';
import { Screen } from '../../ui/screen';
import { startTimeOf } from '../events/occurrences';
import { useOccurrences } from '../events/use-occurrences';
import { useParish } from '../parishes/use-parish';
import { belongsTo, monthsToWatch } from '../reminders/chosen-occurrences';
import { EventDetails } from './event-details';

const Params = z.object({ id: Id, parishId: Id, date: LocalDate, time: z.string() });

export function EventDetailScreen() {
  const params = Params.safeParse(useLocalSearchParams());

  return params.success ? <EventDetail {...params.data} /> : <NotFoundScreen />;
}

function EventDetail({ id, parishId, date, time }: z.infer<typeof Params>) {
  const { t } = useTranslation();
  const parish = useParish(parishId);
  const query = useOccurrences([parishId], monthsToWatch(date, useToday()));
  const { occurrences } = query;

  // A reminder may have been set before the time was changed.
  const onDate = occurrences.filter((each) => each.localDate === date && belongsTo(each, id));
  const occurrence = onDate.find((each) => startTimeOf(each) === time) ?? onDate[0];

  function body() {
    if (!occurrence && !query.isLoaded) return <QueryFallback query={query} />;
    if (!occurrence) return <EmptyState icon="calendar-clear-outline" message={t('events.gone')} />;
    if (!parish.data) return <QueryFallback query={parish} />;

    return <EventDetails occurrence={occurrence} parish={parish.data} occurrences={occurrences} />;
  }

  return (
    <Screen
      title={t(`events.category.${occurrence?.category ?? 'event'}`)}
      onRefresh={query.refetch}
    >
      {body()}
    </Screen>
  );
}
