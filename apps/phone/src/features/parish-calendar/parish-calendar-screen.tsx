import { runningByDate, type EventCategory } from '@parish/contract';
import { isHolyDay } from '@parish/liturgy/calendar';
import { datesBetween, monthOf, monthRange } from '@parish/liturgy/dates';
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
import { dayEntries, keyOfEntry } from '../events/day-entries';
import { FavoriteOccurrenceRow } from '../events/favorite-occurrence-row';
import { ListSources } from '../events/list-sources';
import { NothingScheduledAt } from '../events/nothing-scheduled';
import { useOccurrences } from '../events/use-occurrences';
import { FindYourParish } from '../favorites/find-your-parish';
import { ParishSwitcher } from '../favorites/parish-switcher';
import { useCalendarRegion, useShownParishes } from '../favorites/use-favorites';
import { useCalendarDays } from '../liturgy/use-calendar-days';
import { ClosedParishes } from '../parishes/closed-parishes';
import { UnknownTimes } from '../parishes/unknown-times';
import { useParishes } from '../parishes/use-parish';
import { usePreference } from '../preferences/use-preference';
import { CategoryFilter } from './category-filter';
import { DayHeading } from './day-heading';
import { MonthLegend } from './month-legend';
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

  const showsGrid = view === 'month' && !isCramped;
  const otherView = showsGrid ? 'list' : 'month';

  // The grid lists the chosen day. The list has what is left of the month.
  const { from, to } = monthRange(month);
  const dates = showsGrid ? [date] : datesBetween(openingDateOf(month, today), to);
  const calendarDays = useCalendarDays(datesBetween(from, to), useCalendarRegion());

  if (parishIds.length === 0) {
    return (
      <Screen title={t('tabs.calendar')}>
        <FindYourParish />
      </Screen>
    );
  }

  const isFiltered = categories.length > 0;
  const isWanted = (category: EventCategory) => !isFiltered || categories.includes(category);
  const wanted = query.occurrences.filter(({ category }) => isWanted(category));
  const byDate = runningByDate(datesBetween(from, to), wanted);

  function isHolyDayWithoutTimes(shown: string) {
    const day = calendarDays.get(shown);
    const isHoly = day !== undefined && (isHolyDay(day) || day.season === 'triduum');

    return isHoly && isWanted('mass') && query.isLoaded && !byDate.has(shown);
  }

  const headed = dates.filter((day) => showsGrid || byDate.has(day) || isHolyDayWithoutTimes(day));
  const listed = headed.flatMap((day) => byDate.get(day) ?? []);

  function footer() {
    if (!query.isLoaded) return <QueryFallback query={query} />;
    if (listed.length > 0) return <ListSources parishes={details.parishes} listed={listed} />;
    if (headed.some(isHolyDayWithoutTimes)) return undefined;

    return details.isLoaded ? (
      <NothingScheduledAt parishes={details.parishes} />
    ) : (
      <QueryFallback query={details} />
    );
  }

  return (
    <ListScreen
      title={t('tabs.calendar')}
      hasSavedContent={query.isLoaded || query.occurrences.length > 0}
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
            <ClosedParishes parishes={details.parishes} />
            <UnknownTimes parishes={details.parishes} isAmongSeveral={parishIds.length > 1} />
          </View>
          <CategoryFilter chosen={categories} onChange={setCategories} />
          <MonthStepper
            month={month}
            onChange={(next) => setChosenDate(openingDateOf(next, today))}
          />
          {showsGrid && (
            <MonthGrid
              month={month}
              renderDay={(day) => (
                <ScheduleDayCell
                  date={day}
                  day={calendarDays.get(day)}
                  marksEveryTime={isFiltered}
                  occurrences={byDate.get(day) ?? []}
                  selected={day === date}
                  onPress={() => setChosenDate(day)}
                />
              )}
            />
          )}
          {showsGrid && <MonthLegend marksEveryTime={isFiltered} />}
        </View>
      }
      data={dayEntries(headed, byDate)}
      keyExtractor={keyOfEntry}
      renderItem={({ item }) =>
        item.occurrence ? (
          <FavoriteOccurrenceRow occurrence={item.occurrence} date={item.date} />
        ) : (
          <DayHeading date={item.date} lacksTimes={isHolyDayWithoutTimes(item.date)} />
        )
      }
      ListFooterComponent={footer()}
    />
  );
}

function openingDateOf(month: string, today: string) {
  return month === monthOf(today) ? today : `${month}-01`;
}
