import { hasUsualTimesOnly, type ParishSummary } from '@parish/contract';
import { isHolyDay } from '@parish/liturgy/calendar';
import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/text';
import { useCalendarDay } from '../liturgy/use-calendar-days';
import { useParish } from '../parishes/use-parish';
import { useDayWithEve } from './use-occurrences';

interface Props {
  parish: ParishSummary;
  /** What the warning begins with, where the screen around it does not say so. */
  names?: 'parish' | 'day';
}

/** A routine Mass may not be said on a holy day. On any other date this draws nothing. */
export function UsualTimesWarning({ date, ...props }: Props & { date: string }) {
  const day = useCalendarDay(date, props.parish.calendarRegion);

  return day && isHolyDay(day) ? <HolyDayWarning {...props} day={day} /> : null;
}

function HolyDayWarning({ parish, names, day }: Props & { day: CalendarDay }) {
  const { t } = useTranslation();
  const details = useParish(parish.id);
  const { occurrences } = useDayWithEve(parish.id, day.date);

  if (details.isPending || !hasUsualTimesOnly(day, details.data ?? {}, occurrences)) return null;

  return (
    <Text variant="caption" tone="danger">
      {names === 'parish' && `${parish.name}: `}
      {names === 'day' && `${day.celebrations[0].title}: `}
      {t('events.usualTimesOnly')}
    </Text>
  );
}
