import { limits } from '@parish/contract';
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
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { space, useIsCramped } from '../../ui/theme';
import { useDebouncedText } from '../../ui/use-debounced-text';
import { useCalendarDays } from '../liturgy/use-calendar-days';
import { readingsHref, useReadingsParams } from '../readings/readings-params';
import { LiturgicalDayCell, PlainDayCell } from './liturgical-day-cell';
import { LiturgicalDayRow } from './liturgical-day-row';
import { SearchResults } from './search-results';

export function LiturgicalCalendarScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const isCramped = useIsCramped();
  const { date: openedAt, region } = useReadingsParams();
  const [month, setMonth] = useState(monthOf(openedAt));
  const [typed, setTyped] = useState('');
  const searchText = useDebouncedText(typed);
  const isSearching = searchText !== '';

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
    <Screen title={t('liturgy.calendarTitle')}>
      <TextField
        label={t('liturgy.search.label')}
        placeholder={t('liturgy.search.hint')}
        role="searchbox"
        value={typed}
        onChangeText={setTyped}
        maxLength={limits.searchMaxLength}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="always"
      />
      {isSearching ? (
        <SearchResults text={searchText} region={region} />
      ) : (
        <>
          <View style={{ gap: space.s }}>
            <MonthStepper month={month} range={calendarRange} onChange={setMonth} />
            {!isCramped && <MonthGrid month={month} renderDay={renderDay} />}
          </View>
          <View>
            {days.map((day) => (
              <LiturgicalDayRow key={day.date} day={day} onPress={() => openReadings(day.date)} />
            ))}
            {days.length === 0 && !isAskingServer && (
              <EmptyState
                icon="calendar-clear-outline"
                message={t('liturgy.calendarUnavailable')}
              />
            )}
          </View>
        </>
      )}
    </Screen>
  );
}
