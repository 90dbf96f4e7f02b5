import type { DayReadings } from '@parish/contract';
import { calendarRange } from '@parish/liturgy/calendar';
import type { CalendarRegion, LiturgicalColour, Mass } from '@parish/liturgy/vocabulary';
import type { UseQueryResult } from '@tanstack/react-query';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Chip, Chips } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { QueryFallback } from '../../ui/query-fallback';
import { Text } from '../../ui/text';
import { AccentContext, space, useTheme } from '../../ui/theme';
import { CelebrationHeading } from '../liturgy/celebration-heading';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { usePreference } from '../preferences/use-preference';
import { setLabel } from './labels';
import { ReadingSetView } from './reading-set-view';

interface Props {
  date: string;
  region: CalendarRegion;
  query: UseQueryResult<DayReadings>;
  initialTab: { celebrationId?: string; mass?: Mass };
}

/** One day's heading, its tabs where it has several celebrations or Masses, and the readings. */
export function DayOfReadings({ date, region, query, initialTab }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const todaysColour = use(AccentContext);
  const day = useCalendarDay(date, region);
  const [scale] = usePreference('readingScale');
  const [chosenTab, setChosenTab] = useState<number>();

  if (date < calendarRange.first || date > calendarRange.last) {
    const years = { first: calendarRange.first.slice(0, 4), last: calendarRange.last.slice(0, 4) };

    return (
      <EmptyState icon="calendar-clear-outline" message={t('readings.outsideCalendar', years)} />
    );
  }

  const { sets = [], translations = [], saints = [] } = query.data ?? {};
  const initialSet = sets.find(
    ({ celebrationId, mass }) =>
      celebrationId === initialTab.celebrationId || mass === initialTab.mass,
  );
  const set = chosenTab === undefined ? (initialSet ?? sets[0]) : sets[chosenTab];
  const saint = saints.find(({ celebrationId }) => celebrationId === set?.celebrationId);

  // Until the readings load, which they may not with no signal, the heading is the one asked for.
  const shownId = set?.celebrationId ?? initialTab.celebrationId;
  const celebration = day?.celebrations.find(({ id }) => id === shownId) ?? day?.celebrations[0];

  return (
    <AccentContext value={celebration?.colour ?? todaysColour}>
      {day && celebration ? (
        <>
          <ColourBar colour={celebration.colour} />
          <CelebrationHeading day={day} celebration={celebration} />
        </>
      ) : (
        <Text role="heading" variant="title">
          {set?.celebrationTitle ?? format.date(date, 'full')}
        </Text>
      )}
      {sets.length > 1 && (
        <Chips role="tablist">
          {sets.map((each, tab) => (
            <Chip
              key={tab}
              role="tab"
              label={setLabel(t, each, sets)}
              selected={each === set}
              onPress={() => setChosenTab(tab)}
            />
          ))}
        </Chips>
      )}
      {saint && (
        <Text variant="aside" scale={scale} selectable>
          {saint.text}
        </Text>
      )}
      {set ? (
        <ReadingSetView key={sets.indexOf(set)} set={set} translations={translations} />
      ) : (
        <QueryFallback query={query} />
      )}
    </AccentContext>
  );
}

function ColourBar({ colour }: { colour: LiturgicalColour }) {
  const { t } = useTranslation();
  const { cloth, edge } = useTheme().liturgical[colour];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`liturgy.colour.${colour}`)}
      style={[styles.bar, { backgroundColor: cloth, borderColor: edge }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: space.m, marginHorizontal: -space.l, borderTopWidth: 3, borderBottomWidth: 3 },
});
