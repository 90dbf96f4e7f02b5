import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Rubric } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { UsualTimesWarning } from '../events/usual-times-warning';
import { useCalendarRegion, useShownParishes } from '../favorites/use-favorites';
import { Observance } from '../liturgy/observance';
import { useCalendarDay } from '../liturgy/use-calendar-days';

interface Props {
  date: string;
  listsMasses: boolean;
  /** True of a holy day for which nothing is listed. */
  lacksTimes: boolean;
}

export function DayHeading({ date, listsMasses, lacksTimes }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = useCalendarDay(date, useCalendarRegion());
  const parishes = useShownParishes();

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
      {listsMasses &&
        parishes.map((parish) => (
          <UsualTimesWarning
            key={parish.id}
            parish={parish}
            date={date}
            names={parishes.length > 1 ? 'parish' : undefined}
          />
        ))}
      {lacksTimes && (
        <Text tone="faded" style={{ paddingTop: space.s }}>
          {t('events.noHolyDayTimes')}
        </Text>
      )}
    </View>
  );
}
