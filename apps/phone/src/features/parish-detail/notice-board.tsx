import { runningByDate, runsOn, type Occurrence, type Parish } from '@parish/contract';
import { addDays, datesBetween } from '@parish/liturgy/dates';
import { dateInZone, standingNotesOf } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { useLanguage } from '../../i18n/use-language';
import { LinkedText } from '../../ui/linked-text';
import { Ruled } from '../../ui/row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space, useIsCramped } from '../../ui/theme';
import { NothingScheduledAt } from '../events/nothing-scheduled';
import { keyOf } from '../events/occurrences';
import { useCalendarDays } from '../liturgy/use-calendar-days';
import { boardPanels } from './board-panels';
import { BoardTime } from './board-time';

/** The longest wait for a time such as First Friday's. */
export const monthlyTimeDays = 35;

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
  const language = useLanguage();
  const now = useNow();

  const firstDay = dateInZone(now, parish.timezone);
  const week = useCalendarDays(datesBetween(firstDay, addDays(firstDay, 6)), parish.calendarRegion);
  const coming = occurrences.filter(
    (each) => !each.occasion && (each.localDate >= firstDay || runsOn(each, firstDay)),
  );
  const panels = boardPanels(coming, standingNotesOf(parish, firstDay, language), week);

  if (panels.length === 0) return <NothingScheduledAt parishes={[parish]} />;

  // A monthly time's next date may be after the week.
  const laterDates = coming.map(({ localDate }) => localDate).filter((date) => date > firstDay);
  const dates = [...new Set([...week.keys(), ...laterDates])];

  const zone = format.foreignZone(now.toISOString(), parish.timezone);
  // A directory may write "English" beside every time of a parish that has no other language.
  const namesLanguage = coming.some(({ language }) => language !== null && language !== 'en');

  return (
    <>
      <Text variant="caption" tone="faded">
        {zone ? t('parishes.weekAheadInZone', { zone }) : t('parishes.weekAhead')}
      </Text>
      {panels.map(({ heading, times, notes }) => (
        <Section key={heading} title={t(heading)}>
          {[...runningByDate(dates, times)].map(([date, timesOfDay]) => (
            <BoardDay key={date} name={format.date(date, week.has(date) ? 'weekday' : 'shortDay')}>
              {timesOfDay.map((time) => (
                <BoardTime
                  key={keyOf(time)}
                  occurrence={time}
                  date={date}
                  namesLanguage={namesLanguage}
                />
              ))}
            </BoardDay>
          ))}
          {notes.map(({ text }, index) => (
            <View key={index} style={styles.note}>
              <LinkedText variant="aside">{text}</LinkedText>
            </View>
          ))}
        </Section>
      ))}
    </>
  );
}

function BoardDay({ name, children }: { name: string; children: ReactNode }) {
  const isCramped = useIsCramped();

  return (
    <Ruled>
      <View accessible style={[styles.day, !isCramped && styles.columns]}>
        <Text variant="reading" style={!isCramped && styles.weekday}>
          {name}
        </Text>
        <View style={!isCramped && styles.times}>{children}</View>
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: space.s },
  columns: { flexDirection: 'row', gap: space.s },
  weekday: { flex: 2 },
  times: { flex: 3 },
  note: { paddingTop: space.s },
});
