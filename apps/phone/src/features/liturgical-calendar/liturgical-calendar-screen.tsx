import { calendarRange } from '@parish/liturgy/calendar';
import { datesBetween, monthOf, monthRange } from '@parish/liturgy/dates';
import { useIsFetching } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { MonthGrid } from '../../ui/month-grid';
import { MonthStepper } from '../../ui/month-stepper';
import { ListScreen } from '../../ui/screen';
import { space, useIsCramped } from '../../ui/theme';
import { useCalendarDays } from '../liturgy/use-calendar-days';
import { readingsHref, useReadingsParams } from '../readings/readings-params';
import { LiturgicalDayCell, PlainDayCell } from './liturgical-day-cell';
import { LiturgicalDayRow } from './liturgical-day-row';

export function LiturgicalCalendarScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCramped = useIsCramped();
  const { date: openedAt, region } = useReadingsParams();
  const [month, setMonth] = useState(monthOf(openedAt));

  const { from, to } = monthRange(month);
  const daysByDate = useCalendarDays(datesBetween(from, to), region);
  const days = [...daysByDate.values()].filter((day) => day !== undefined);
  const isAskingServer = useIsFetching({ queryKey: ['calendar'] }) > 0;

  function openReadings(date: string) {
    router.push(readingsHref({ date, region }));
  }

  function renderDay(date: string) {
    const day = daysByDate.get(date);
    const open = () => openReadings(date);

    return day ? (
      <LiturgicalDayCell day={day} onPress={open} />
    ) : (
      <PlainDayCell date={date} onPress={open} />
    );
  }

  return (
    <ListScreen
      title={t('liturgy.calendarTitle')}
      ListHeaderComponent={
        <View style={{ gap: space.s, paddingBottom: space.l }}>
          <MonthStepper month={month} range={calendarRange} onChange={setMonth} />
          {!isCramped && <MonthGrid month={month} renderDay={renderDay} />}
        </View>
      }
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => (
        <LiturgicalDayRow day={item} onPress={() => openReadings(item.date)} />
      )}
      ListEmptyComponent={
        isAskingServer ? undefined : (
          <EmptyState icon="calendar-clear-outline" message={t('liturgy.calendarUnavailable')} />
        )
      }
    />
  );
}
