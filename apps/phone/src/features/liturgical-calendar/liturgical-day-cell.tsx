import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { observanceOf } from '../liturgy/observance';

const markSize = 14;

export function LiturgicalDayCell({ day, onPress }: { day: CalendarDay; onPress: () => void }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const isToday = day.date === useToday();

  const { title, colour } = day.celebrations[0];
  const { tint, edge } = theme.liturgical[colour];
  const observance = observanceOf(day);

  const label = [format.date(day.date, 'day'), title, t(`liturgy.colour.${colour}`)];
  if (observance) label.push(t(`liturgy.observance.${observance.name}`));

  return (
    <Touchable
      aria-label={label.join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: tint, borderColor: isToday ? theme.ink : theme.paper },
      ]}
    >
      <View style={[styles.hem, { backgroundColor: edge }]} />
      <Text variant={day.obligation ? 'strong' : 'body'}>
        {format.date(day.date, 'dayOfMonth')}
      </Text>
      <View style={styles.mark}>
        {observance && <Icon name={observance.icon} tone="ink" size={markSize} />}
      </View>
    </Touchable>
  );
}

/** A day that no calendar gives still leads to its readings. */
export function PlainDayCell({ date, onPress }: { date: string; onPress: () => void }) {
  const theme = useTheme();
  const format = useFormat();

  return (
    <Touchable
      aria-label={format.date(date, 'day')}
      onPress={onPress}
      style={[styles.cell, styles.plain, { borderColor: theme.paper }]}
    >
      <Text>{format.date(date, 'dayOfMonth')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', borderWidth: 2 },
  plain: { justifyContent: 'center' },
  hem: { alignSelf: 'stretch', height: 3, marginBottom: space.s },
  mark: { height: markSize + space.xs },
});
