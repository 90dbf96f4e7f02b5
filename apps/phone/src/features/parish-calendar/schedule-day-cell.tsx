import { eventCategories, type Occurrence } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { radius, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CategoryDot } from './category-dot';

interface Props {
  date: string;
  occurrences: Occurrence[];
  selected: boolean;
  onPress: () => void;
}

const dotSize = 7;

export function ScheduleDayCell({ date, occurrences, selected, onPress }: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const isToday = date === useToday();

  const takingPlace = occurrences.filter(({ cancelled }) => !cancelled);
  const categories = eventCategories.filter((category) =>
    takingPlace.some((occurrence) => occurrence.category === category),
  );

  return (
    <Touchable
      aria-label={t('events.dayWithEvents', {
        date: format.date(date, 'day'),
        count: takingPlace.length,
      })}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.cell, selected && { backgroundColor: theme.tint, borderColor: theme.accent }]}
    >
      <Text variant={isToday ? 'strong' : 'body'} style={isToday && styles.today}>
        {format.date(date, 'dayOfMonth')}
      </Text>
      <View style={styles.dots}>
        {categories.map((category) => (
          <CategoryDot key={category} category={category} size={dotSize} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius,
  },
  today: { textDecorationLine: 'underline' },
  dots: { flexDirection: 'row', gap: 3, height: dotSize },
});
