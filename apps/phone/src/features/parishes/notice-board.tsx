import type { Occurrence, Parish } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { languages } from '@parish/liturgy/vocabulary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data/present';
import { dateInZone } from '../../i18n/date-formats';
import { useFormat } from '../../i18n/use-format';
import { dotted } from '../../ui/dotted';
import { Ruled } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { cancellationOf } from '../events/cancellation';
import { languageName } from '../events/language-name';
import { NothingScheduled } from '../events/nothing-scheduled';
import { groupByDate, keyOf } from '../events/occurrences';
import { useOccurrenceTimes } from '../events/use-occurrence-times';
import { UsualTimesWarning } from '../events/usual-times-warning';
import { useCalendarDays } from '../liturgy/use-calendar-days';
import { boardPanels } from './board-panels';

/** The coming week's times, set out as on the board by a church door. */
export function NoticeBoard({
  parish,
  occurrences,
}: {
  parish: Parish;
  occurrences: Occurrence[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  const firstDay = dateInZone(now, parish.timezone);
  const week = datesBetween(firstDay, addDays(firstDay, 6));
  const panels = boardPanels(occurrences, useCalendarDays(week, parish.calendarRegion));

  if (panels.length === 0) return <NothingScheduled />;

  const zone = format.foreignZone(now.toISOString(), parish.timezone);

  return (
    <>
      <Text variant="caption" tone="faded">
        {zone ? t('parishes.weekAheadInZone', { zone }) : t('parishes.weekAhead')}
      </Text>
      {panels.map(({ heading, times }) => (
        <Section key={heading} title={t(heading)}>
          {[...groupByDate(times)].map(([date, timesOfDay]) => (
            <BoardDay key={date} date={date} times={timesOfDay}>
              {heading === 'events.category.mass' && (
                <UsualTimesWarning parish={parish} date={date} names="day" />
              )}
            </BoardDay>
          ))}
        </Section>
      ))}
    </>
  );
}

interface BoardDayProps {
  date: string;
  times: Occurrence[];
  /** Goes under the times. */
  children: ReactNode;
}

function BoardDay({ date, times, children }: BoardDayProps) {
  const format = useFormat();
  const isCramped = useIsCramped();

  return (
    <Ruled>
      <View accessible style={[styles.day, !isCramped && styles.columns]}>
        <Text variant="reading" style={!isCramped && styles.weekday}>
          {format.date(date, 'weekday')}
        </Text>
        <View style={!isCramped && styles.times}>
          {times.map((occurrence) => (
            <BoardTime key={keyOf(occurrence)} occurrence={occurrence} />
          ))}
          {children}
        </View>
      </View>
    </Ruled>
  );
}

function BoardTime({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const format = useFormat();
  const timesOf = useOccurrenceTimes();
  const { title, category, start, allDay, routine, cancelled, language, church, location } =
    occurrence;

  // Staff may write in another language than the reader's.
  const repeatsHeading = languages.some(
    (lng) => title === t(`events.category.${category}`, { lng }),
  );
  const needsTitle = !routine && !repeatsHeading;
  const note = dotted(
    needsTitle && title,
    cancelled && cancellationOf(t, occurrence),
    languageName(t, language),
    church?.name,
    location,
  );

  return (
    <View style={styles.time}>
      <Text variant="reading" style={cancelled && styles.struck}>
        {category === 'mass' && !allDay ? format.time(start) : timesOf(occurrence)}
      </Text>
      {note !== '' && (
        <Text variant="caption" tone={cancelled ? 'danger' : 'faded'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.s },
  columns: { flexDirection: 'row', gap: space.s },
  weekday: { flex: 2 },
  times: { flex: 3 },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  struck: { textDecorationLine: 'line-through' },
});
