import { monthOf, weeksOfMonth } from '@parish/liturgy/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { Text } from './text';
import { space } from './theme';

interface Props {
  month: string;
  renderDay: (date: string) => ReactNode;
}

export function MonthGrid({ month, renderDay }: Props) {
  const format = useFormat();
  const weeks = weeksOfMonth(month);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" tone="faded" style={styles.weekday}>
            {format.date(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((date) => (
            <View key={date} style={styles.day}>
              {monthOf(date) === month && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Wider than the page's text, so that a day is 44 points across on the smallest phone.
  grid: { marginHorizontal: space.xs - space.l },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, textAlign: 'center', paddingBottom: space.xs },
  day: { flex: 1 },
});
