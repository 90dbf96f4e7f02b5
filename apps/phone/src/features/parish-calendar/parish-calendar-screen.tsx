import type { EventCategory } from '@parish/contract';
import { monthOf } from '@parish/liturgy/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useBrowsedDate } from '../../data/use-browsed-date';
import { HeaderButton } from '../../ui/header-button';
import { MonthGrid } from '../../ui/month-grid';
import { MonthStepper } from '../../ui/month-stepper';
import { QueryFallback } from '../../ui/query-fallback';
import { ListScreen, Screen } from '../../ui/screen';
import { space, useIsCramped } from '../../ui/theme';
import { FavoriteOccurrenceRow } from '../events/favorite-occurrence-row';
import { ListSources } from '../events/list-sources';
import { NothingScheduledAt } from '../events/nothing-scheduled';
import { groupByDate, keyOf } from '../events/occurrences';
import { useOccurrences } from '../events/use-occurrences';
import { FindYourParish } from '../favorites/find-your-parish';
import { ParishSwitcher } from '../favorites/parish-switcher';
import { useShownParishes } from '../favorites/use-favorites';
import { UnknownTimes } from '../parishes/unknown-times';
import { useParishes } from '../parishes/use-parish';
import { usePreference } from '../preferences/use-preference';
import { CategoryFilter } from './category-filter';
import { DayHeading } from './day-heading';
import { ScheduleDayCell } from './schedule-day-cell';

export function ParishCalendarScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const parishIds = useShownParishes().map(({ id }) => id);
  const isCramped = useIsCramped();
  const [view, setView] = usePreference('calendarView');
  const [categories, setCategories] = useState<EventCategory[]>([]);
  const [chosenDate, setChosenDate] = useBrowsedDate();

  const date = chosenDate ?? today;
  const month = monthOf(date);
  const query = useOccurrences(parishIds, [month]);
  const details = useParishes(parishIds);

  if (parishIds.length === 0) {
    return (
      <Screen title={t('tabs.calendar')}>
        <FindYourParish />
      </Screen>
    );
  }

  const isWanted = (category: EventCategory) =>
    categories.length === 0 || categories.includes(category);
  const byDate = groupByDate(query.occurrences.filter(({ category }) => isWanted(category)));

  const showsGrid = view === 'month' && !isCramped;
  const otherView = showsGrid ? 'list' : 'month';

  // The grid lists the chosen day; the list runs from that day to the month's end.
  const days = [...byDate].filter(([day]) => (showsGrid ? day === date : day >= date));
  const entries = days.flatMap(([day, occurrences]) => [day, ...occurrences]);
  const listed = days.flatMap(([, occurrences]) => occurrences);

  function footer() {
    if (!query.isLoaded) return <QueryFallback query={query} />;
    if (listed.length > 0) return <ListSources parishes={details.parishes} listed={listed} />;

    return details.isLoaded ? (
      <NothingScheduledAt parishes={details.parishes} />
    ) : (
      <QueryFallback query={details} />
    );
  }

  function showMonth(next: string) {
    setChosenDate(next === monthOf(today) ? today : `${next}-01`);
  }

  return (
    <ListScreen
      title={t('tabs.calendar')}
      actions={
        !isCramped && (
          <HeaderButton label={t(`events.${otherView}View`)} onPress={() => setView(otherView)} />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), details.refetch()])}
      ListHeaderComponent={
        <View style={{ gap: space.xs }}>
          <View style={{ gap: space.m }}>
            <ParishSwitcher />
            <UnknownTimes parishes={details.parishes} isAmongSeveral={parishIds.length > 1} />
          </View>
          <CategoryFilter chosen={categories} onChange={setCategories} />
          <MonthStepper month={month} onChange={showMonth} />
          {showsGrid && (
            <MonthGrid
              month={month}
              renderDay={(day) => (
                <ScheduleDayCell
                  date={day}
                  occurrences={byDate.get(day) ?? []}
                  selected={day === date}
                  onPress={() => setChosenDate(day)}
                />
              )}
            />
          )}
        </View>
      }
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : keyOf(entry))}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading date={item} listsMasses={isWanted('mass')} />
        ) : (
          <FavoriteOccurrenceRow occurrence={item} />
        )
      }
      ListFooterComponent={footer()}
    />
  );
}
