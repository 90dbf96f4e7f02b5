import type { ReactNode } from 'react';
import { useToday } from '../../data/present';
import { AccentContext } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from './use-calendar-days';

export function TodaysAccent({ children }: { children: ReactNode }) {
  const today = useCalendarDay(useToday(), useCalendarRegion());

  return <AccentContext value={today?.celebrations[0].colour ?? 'gold'}>{children}</AccentContext>;
}
