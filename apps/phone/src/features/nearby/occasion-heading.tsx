import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useCalendarDay } from '../liturgy/use-calendar-days';

/** Names the Sunday or the holy day that the Masses under it count for. */
export function OccasionHeading({ date, region }: { date: string; region: CalendarRegion }) {
  const format = useFormat();
  const day = useCalendarDay(date, region);

  return (
    <View style={{ paddingTop: space.m }}>
      <Rubric>{format.date(date, 'day')}</Rubric>
      {day && <Text variant="title">{day.celebrations[0].title}</Text>}
    </View>
  );
}
