import type { ReactNode } from 'react';
import { useToday } from '../../data/current-time';
import { AccentContext } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';

/** An edition's accent is the liturgical colour of its own date, not of today. */
export function EditionAccent({ date, children }: { date: string | null; children: ReactNode }) {
  const today = useToday();
  const day = useCalendarDay(date ?? today, useCalendarRegion());

  return <AccentContext value={day?.celebrations[0].colour ?? 'gold'}>{children}</AccentContext>;
}
