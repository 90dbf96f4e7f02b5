import type { Occurrence } from '@parish/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { lastDateOf } from './occurrences';

/** "9:00 AM – 10:00 AM" or "All day", with the last day when that is not the first. */
export function useOccurrenceTimes() {
  const { t } = useTranslation();
  const format = useFormat();

  return (occurrence: Pick<Occurrence, 'start' | 'end' | 'allDay'>) => {
    const { start, end, allDay } = occurrence;
    const lastDate = lastDateOf(occurrence);

    // A directory often gives no end.
    if (end === start && !allDay) return format.time(start);

    if (start.startsWith(lastDate)) {
      return allDay ? t('events.allDay') : `${format.time(start)} – ${format.time(end)}`;
    }

    const date = format.date(lastDate, 'shortDay');

    return allDay
      ? t('events.allDayThrough', { date })
      : `${format.time(start)} – ${date}, ${format.time(end)}`;
  };
}
