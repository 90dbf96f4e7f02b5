import { EventDate, runsOn, type ParishSummary } from '@parish/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { NotFoundScreen } from '../../../ui/not-found-screen';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { NothingScheduled } from '../../events/nothing-scheduled';
import { keyOf } from '../../events/occurrences';
import { useDayWithEve } from '../../events/use-occurrences';
import { OnlineOnly } from '../online-only';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useStaffParish } from '../use-staff-parish';
import { DayActions } from './day-actions';
import { StaffOccurrenceRow } from './staff-occurrence-row';

export function StaffDayScreen() {
  const parish = useStaffParish();
  const date = EventDate.safeParse(useLocalSearchParams().date).data;

  if (!parish) return <StaffOnlyScreen />;

  return date ? <StaffDay parish={parish} date={date} /> : <NotFoundScreen />;
}

function StaffDay({ parish, date }: { parish: ParishSummary; date: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDayWithEve(parish.id, date);
  const occurrences = query.occurrences.filter((occurrence) => runsOn(occurrence, date));

  return (
    <Screen title={t('staffEvents.wholeDay')} onRefresh={query.refetch}>
      <Text role="heading" variant="display">
        {format.date(date, 'day')}
      </Text>
      <OnlineOnly>
        <DayActions parishId={parish.id} date={date} occurrences={occurrences} />
      </OnlineOnly>
      <View>
        {occurrences.map((occurrence) => (
          <StaffOccurrenceRow key={keyOf(occurrence)} occurrence={occurrence} />
        ))}
        {!query.isLoaded && <QueryFallback query={query} />}
        {query.isLoaded && occurrences.length === 0 && <NothingScheduled />}
      </View>
    </Screen>
  );
}
