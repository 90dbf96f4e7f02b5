import { Id, LocalDate, WallTime } from '@parish/contract';
import { calendarRegions, masses } from '@parish/liturgy/vocabulary';
import { useLocalSearchParams, type Href } from 'expo-router';
import { z } from 'zod';
import { useToday } from '../../data/current-time';
import { useCalendarRegion } from '../favorites/use-favorites';

/** The Mass that the readings were opened from. A vigil's date is the day before theirs. */
const OpenedMass = z.object({
  parishId: Id,
  eventId: Id,
  originalStart: WallTime,
  massDate: LocalDate,
});
export type OpenedMass = z.infer<typeof OpenedMass>;

const ReadingsParams = z
  .object({
    date: LocalDate,
    region: z.enum(calendarRegions),
    /** Either of these chooses the tab to open at. */
    celebrationId: z.string(),
    mass: z.enum(masses),
    /** When the Mass that was tapped begins, which tells whether it is a vigil. */
    massTime: z.iso.time(),
    ...OpenedMass.shape,
  })
  .partial();
type ReadingsParams = z.infer<typeof ReadingsParams>;

export function readingsHref(params: ReadingsParams & { date: string }): Href {
  return { pathname: '/readings/[date]', params };
}

/** Without parameters, or from a mangled link, this is today at the selected parish. */
export function useReadingsParams() {
  const defaults = { date: useToday(), region: useCalendarRegion() };
  const params = ReadingsParams.catch({}).parse(useLocalSearchParams());

  return { ...defaults, ...params };
}

export function useOpenedMass() {
  return OpenedMass.safeParse(useLocalSearchParams()).data;
}
