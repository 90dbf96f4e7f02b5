import type { Client } from '@parish/client';
import type { StaffEvent } from '@parish/contract';
import type { EditTarget } from './event-draft';

/** The event as it is on the dates to be changed. */
export async function loadEditable(api: Client, target: EditTarget): Promise<StaffEvent> {
  if (target.scope === 'all') return api.getEvent(target.id);

  const { event, occurrence, following } = await api.getOccurrence(target.id, target.originalStart);
  if (target.scope === 'following') return { ...event, ...following };

  return {
    ...event,
    ...occurrence,
    start: occurrence.start.slice(0, 16),
    end: occurrence.end.slice(0, 16),
    churchId: occurrence.church?.id ?? null,
    occasion: occurrence.occasion ?? false,
    rrule: null,
    season: null,
  };
}
