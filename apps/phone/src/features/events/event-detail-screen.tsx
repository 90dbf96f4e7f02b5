import { Id, LocalDate } from '@parish/contract';
import { monthOf } from '@parish/liturgy/dates';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useToday } from '../../data/present';
import { NotFoundScreen } from '../../navigation/not-found-screen';
import { Awaiting } from '../../ui/awaiting';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { useParish } from '../parishes/use-parish';
import { monthsToWatch } from '../reminders/chosen-occurrences';
import { EventDetails } from './event-details';
import { startTimeOf } from './occurrence-href';
import { useOccurrences } from './use-occurrences';

const Params = z.object({ id: Id, parishId: Id, date: LocalDate, time: z.string() });

export function EventDetailScreen() {
  const params = Params.safeParse(useLocalSearchParams());

  return params.success ? <EventDetail {...params.data} /> : <NotFoundScreen />;
}

function EventDetail({ id, parishId, date, time }: z.infer<typeof Params>) {
  const { t } = useTranslation();
  const parish = useParish(parishId);
  const month = useOccurrences([parishId], [monthOf(date)]);

  // The reminder switches need these. Asked for now, they come in the same round trip.
  useOccurrences([parishId], monthsToWatch(date, useToday()));

  // A reminder may have been set before the time was changed.
  const onDate = month.occurrences.filter((each) => each.eventId === id && each.localDate === date);
  const occurrence = onDate.find((each) => startTimeOf(each) === time) ?? onDate[0];

  function body() {
    if (!month.isWhole) return <Awaiting query={month} />;
    if (!occurrence) return <EmptyState icon="calendar-clear-outline" message={t('events.gone')} />;
    if (!parish.data) return <Awaiting query={parish} />;

    return <EventDetails occurrence={occurrence} parish={parish.data} />;
  }

  return (
    <Screen
      title={t(`events.category.${occurrence?.category ?? 'event'}`)}
      onRefresh={month.refetch}
    >
      {body()}
    </Screen>
  );
}
