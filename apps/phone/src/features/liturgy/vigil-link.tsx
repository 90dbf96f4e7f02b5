import { anticipatedMass } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../ui/text-link';
import { readingsHref } from '../readings/readings-params';
import { useCalendarDays } from './use-calendar-days';

interface Props {
  date: string;
  massTime: string;
  region: CalendarRegion;
}

/** Leads from an evening Mass to the next day's readings, where those are the ones it uses. */
export function VigilLink({ date, massTime, region }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const [day, nextDay] = useCalendarDays([date, addDays(date, 1)], region).values();

  if (!day || !nextDay) return null;

  const anticipated = anticipatedMass(day, nextDay, massTime);
  if (!anticipated) return null;

  const label =
    nextDay.weekday === 'sunday'
      ? t('liturgy.vigilOfSunday')
      : t('liturgy.vigilOf', { title: nextDay.celebrations[0].title });

  return (
    <TextLink label={label} onPress={() => router.push(readingsHref({ ...anticipated, region }))} />
  );
}
