import { anticipatedMass } from '@parish/liturgy/calendar';
import { addDays } from '@parish/liturgy/dates';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../ui/text-link';
import { useCalendarDay, useCalendarDays } from '../liturgy/use-calendar-days';
import { readingsHref, type OpenedMass } from './readings-params';

const usualVigilTime = '17:00';

interface Props {
  date: string;
  massTime: string;
  region: CalendarRegion;
  openedMass?: OpenedMass;
}

/** Leads from an evening Mass to the next day's readings, where those are the ones it uses. */
export function VigilLink({ date, massTime, region, openedMass }: Props) {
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
    <TextLink
      label={label}
      onPress={() => router.push(readingsHref({ ...anticipated, region, ...openedMass }))}
    />
  );
}

/** A feast's own vigil is listed on the feast's date, but people look for it on the eve. */
export function EveOfFeastLink({ date, region }: Pick<Props, 'date' | 'region'>) {
  const nextDay = useCalendarDay(addDays(date, 1), region);

  if (!nextDay?.has_vigil) return null;

  return <VigilLink date={date} massTime={usualVigilTime} region={region} />;
}
