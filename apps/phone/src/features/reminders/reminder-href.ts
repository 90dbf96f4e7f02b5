import { Id, LocalDate } from '@parish/contract';
import { calendarRegions } from '@parish/liturgy/vocabulary';
import type { Href } from 'expo-router';
import { z } from 'zod';
import { readingsHref } from '../readings/readings-params';
import { EventLink } from './event-link';

const Payload = z.discriminatedUnion('type', [
  z.object({ type: z.literal('holy-day') }),
  z.object({ type: z.literal('readings'), date: LocalDate, region: z.enum(calendarRegions) }),
  z.object({ type: z.literal('novena'), novenaId: z.string() }),
  EventLink.extend({ type: z.literal('event'), eventId: Id }),
]);

/** The screen that a reminder opens, or undefined for any other notification. */
export function reminderHref(payload: unknown): Href | undefined {
  const { data } = Payload.safeParse(payload);
  if (!data) return undefined;

  if (data.type === 'holy-day') return '/holy-day';
  if (data.type === 'readings') return readingsHref({ date: data.date, region: data.region });
  if (data.type === 'novena') return { pathname: '/novenas/[id]', params: { id: data.novenaId } };

  return { pathname: '/events/[id]', params: { id: data.eventId, ...EventLink.parse(data) } };
}
