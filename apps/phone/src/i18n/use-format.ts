import type { Occurrence } from '@parish/contract';
import { addDays } from '@parish/liturgy/dates';
import {
  formatDate,
  formatWallClock,
  isMidnight,
  localeOf,
  timeInZone,
  withNight,
  zoneName,
  type DateStyle,
} from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { useToday } from '../data/current-time';
import { useServices } from '../data/use-services';
import { useLanguage } from './use-language';

/** Dates and times in the app's language. */
export function useFormat() {
  const { t } = useTranslation();
  const { device } = useServices();
  const today = useToday();
  const language = useLanguage();
  const locale = localeOf(language);
  const tomorrow = addDays(today, 1);

  function nearDay(date: string) {
    if (date === today) return t('common.today');
    if (date === tomorrow) return t('common.tomorrow');

    return formatDate(date, 'shortDay', locale);
  }

  /** The parish's zone, such as CDT, or undefined when the phone keeps the same time. */
  function foreignZone(dateTime: string, parishZone: string) {
    const instant = new Date(dateTime);
    const name = zoneName(instant, parishZone);

    return name === zoneName(instant, device.locale.timeZone()) ? undefined : name;
  }

  return {
    locale,

    date: (date: string, style: DateStyle) => formatDate(date, style, locale),

    time: (dateTime: string) => formatWallClock(dateTime, locale),

    phoneTime: (instant: string) => timeInZone(new Date(instant), device.locale.timeZone(), locale),

    nearDay,

    startDay: ({ start, localDate, allDay }: Occurrence) => {
      const isTonight = localDate === tomorrow && isMidnight(start) && !allDay;

      return isTonight ? t('common.tonight') : nearDay(localDate);
    },

    foreignZone,

    parishTime: (dateTime: string, parishZone: string) => {
      const time = withNight(formatWallClock(dateTime, locale), dateTime, language);
      const zone = foreignZone(dateTime, parishZone);

      return zone ? `${time} ${zone}` : time;
    },
  };
}
