import { mysterySetOn } from '@parish/liturgy/guided';
import { useToday } from '../../data/current-time';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';

export function useTodaysMysteries() {
  const today = useToday();
  const day = useCalendarDay(today, useCalendarRegion());

  return mysterySetOn(today, day?.season ?? 'ordinary');
}
