import { dateInZone, dotted } from '@parish/presentation';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';

/** When a message was sent, by the phone's clock: briefly for a list, and in full. */
export function useSentTime(sentAt: string) {
  const { device } = useServices();
  const format = useFormat();
  const today = useToday();

  const date = dateInZone(new Date(sentAt), device.locale.timeZone());
  const time = format.phoneTime(sentAt);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  return {
    brief: date === today ? time : format.date(date, isThisYear ? 'shortDay' : 'shortDate'),
    full: dotted(format.date(date, 'full'), time),
  };
}
