import { runningByDate, type ParishSummary } from '@parish/contract';
import { addDays, datesBetween, monthOf } from '@parish/liturgy/dates';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { DateField } from '../../../ui/picker-fields';
import { QueryFallback } from '../../../ui/query-fallback';
import { ListScreen } from '../../../ui/screen';
import { Rubric } from '../../../ui/section';
import { space } from '../../../ui/theme';
import { dayEntries, keyOfEntry } from '../../events/day-entries';
import { NothingScheduled } from '../../events/nothing-scheduled';
import { useOccurrences } from '../../events/use-occurrences';
import { StaffOccurrenceRow } from './staff-occurrence-row';
import { useParishToday } from './use-parish-today';

interface Props {
  parish: ParishSummary;
  actions: ReactNode;
  header: ReactNode;
}

const daysShown = 14;

export function ComingList({ parish, actions, header }: Props) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(useParishToday(parish));
  const to = addDays(from, daysShown - 1);
  const query = useOccurrences([parish.id], [...new Set([from, to].map(monthOf))]);

  const byDate = runningByDate(datesBetween(from, to), query.occurrences);

  return (
    <ListScreen
      // Each fortnight has its own key, so that it starts scrolled to the top.
      key={from}
      title={t('staffEvents.title')}
      hasSavedContent={query.isLoaded || query.occurrences.length > 0}
      actions={actions}
      onRefresh={query.refetch}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <DateField label={t('staffEvents.showFrom')} value={from} onChange={setFrom} />
        </View>
      }
      data={dayEntries([...byDate.keys()], byDate)}
      keyExtractor={keyOfEntry}
      renderItem={({ item: { date, occurrence } }) =>
        occurrence ? (
          <StaffOccurrenceRow occurrence={occurrence} date={date} />
        ) : (
          <StaffDayHeading parishId={parish.id} date={date} />
        )
      }
      ListEmptyComponent={query.isLoaded ? <NothingScheduled /> : undefined}
      ListFooterComponent={
        query.isLoaded ? (
          <Button
            variant="plain"
            label={t('staffEvents.later')}
            onPress={() => setFrom(addDays(to, 1))}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
    />
  );
}

interface DayProps {
  parishId: string;
  date: string;
}

function StaffDayHeading({ parishId, date }: DayProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const day = useFormat().date(date, 'day');

  return (
    <View style={styles.day}>
      <Rubric>{day}</Rubric>
      <Button
        variant="plain"
        tone="faded"
        label={t('staffDays.openDay')}
        spokenLabel={`${t('staffDays.openDay')}: ${day}`}
        onPress={() => router.push(`/staff/${parishId}/days/${date}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.m },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
    paddingTop: space.m,
  },
});
