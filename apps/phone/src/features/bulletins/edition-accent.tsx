import type { ReactNode } from 'react';
import { useToday } from '../../data/present';
import { AccentContext } from '../../ui/theme';
import { useCalendarRegion } from '../favorites/use-favorites';
import { useCalendarDay } from '../liturgy/use-calendar-days';

/** An edition wears the liturgical colour of its own date, whenever it is read. */
export function EditionAccent({ date, children }: { date: string | null; children: ReactNode }) {
  const today = useToday();
  const day = useCalendarDay(date ?? today, useCalendarRegion());

  return <AccentContext value={day?.celebrations[0].colour ?? 'gold'}>{children}</AccentContext>;
}
