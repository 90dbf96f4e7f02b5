import type { Occurrence } from '@parish/contract';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CategoryDot } from './category-dot';
import { categoriesOf, feastOf, isUnusual, takingPlaceOn } from './day-marks';
import { CancelledMark, dotSize, FeastMark, markSize } from './month-legend';

interface Props {
  date: string;
  day: CalendarDay | undefined;
  occurrences: Occurrence[];
  /** Gives the weekly times a dot too, for someone who is looking for one category. */
  marksEveryTime: boolean;
  selected: boolean;
  onPress: () => void;
}

export function ScheduleDayCell({
  date,
  day,
  occurrences,
  marksEveryTime,
  selected,
  onPress,
}: Props) {
  const { t } = useTranslation();
  const theme = useTheme();
  const format = useFormat();
  const isToday = date === useToday();

  const feast = day && feastOf(day);
  const vestment = feast && theme.liturgical[feast.colour];
  const takingPlace = takingPlaceOn(date, occurrences);
  const unusual = takingPlace.filter(isUnusual);
  const hasCancellation = takingPlace.length < occurrences.length;

  return (
    <Touchable
      aria-label={t('events.dayWithEvents', {
        date: format.date(date, 'day'),
        count: takingPlace.length,
      })}
      accessibilityHint={dotted(
        feast?.title,
        unusual.length > 0 && t('events.unusual'),
        hasCancellation && t('events.cancellation'),
      )}
      aria-selected={selected}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.disc,
          vestment && { backgroundColor: vestment.tint, borderColor: vestment.edge },
          selected && { backgroundColor: theme.accent, borderColor: theme.accent },
        ]}
      >
        <Text
          variant={isToday ? 'strong' : 'body'}
          tone={selected ? 'paper' : 'ink'}
          style={isToday && styles.today}
        >
          {format.date(date, 'dayOfMonth')}
        </Text>
      </View>
      <View style={styles.marks}>
        {feast && <FeastMark />}
        {categoriesOf(marksEveryTime ? takingPlace : unusual).map((category) => (
          <CategoryDot key={category} category={category} size={dotSize} />
        ))}
        {hasCancellation && <CancelledMark />}
      </View>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  cell: { alignItems: 'center', paddingBottom: space.xs },
  disc: {
    ...centred,
    minWidth: space.xl,
    minHeight: space.xl,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: space.l,
  },
  today: { textDecorationLine: 'underline' },
  marks: { ...centred, flexDirection: 'row', flexWrap: 'wrap', gap: 3, minHeight: markSize },
});
