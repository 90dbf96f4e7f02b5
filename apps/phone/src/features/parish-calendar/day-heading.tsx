import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { Observance } from '../liturgy/observance';
import { useCalendarDay } from '../liturgy/use-calendar-days';

interface Props {
  date: string;
  /** True of a holy day for which nothing is listed. */
  lacksTimes: boolean;
}

export function DayHeading({ date, lacksTimes }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useCalendarDay(date, useCalendarRegion());

  return (
    <View style={{ paddingTop: space.l }}>
      <Rubric>{format.date(date, 'day')}</Rubric>
      {day && (
        <>
          <Text variant="caption" tone="faded">
            {day.celebrations[0].title}
          </Text>
          <Observance day={day} />
        </>
      )}
      {lacksTimes && (
        <Text tone="faded" style={{ paddingTop: space.s }}>
          {t('events.noHolyDayTimes')}
        </Text>
      )}
    </View>
  );
}
