import { ReplyMismatchError } from '@parish/client';
import { DayReadings, Occurrences, Parish, PrayerChanges } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import type { z } from 'zod';
import { isRefusal } from '../../data/failures';
import type { savedQuery } from '../../data/saved-query';
import { readPinned, readReply, replyKey, savePinned, saveReplies } from '../../data/saved-replies';
import type { Device } from '../../device/device';
import type { Services } from '../../services';
import { monthQuery } from '../events/use-occurrences';
import { parishQuery } from '../parishes/use-parish';
import { prayersQuery } from '../prayers/use-prayers';
import { readingsKey } from '../readings/use-readings';
import { pinnedContent, pinnedKeys, type PinnedContent } from './pinned-content';

const hourMs = 3_600_000;
const weekMs = 7 * 24 * hourMs;

/**
 * Fetches the pinned replies that are missing or old. Requests go one at a time, to leave bandwidth
 * for the screens, and stop when the server cannot be reached.
 */
export async function prefetch(services: Services, signal: AbortSignal) {
  const content = pinnedContent(services);
  pinOnly(services.device, pinnedKeys(services, content));
  if (!services.connection.getState().hasNetwork) return;

  async function attempt(step: () => Promise<void>) {
    try {
      if (!signal.aborted) await step();
    } catch (error) {
      // A removed parish or an unreadable reply must not keep the rest from being saved.
      if (!isRefusal(error, 'not_found') && !(error instanceof ReplyMismatchError)) throw error;
    }
  }

  for (const region of content.regions) {
    await attempt(() => prefetchReadings(services, content, region));
  }

  for (const parishId of content.parishIds) {
    await attempt(() => prefetchParish(services, content, parishId));
  }

  const prayers = prayersQuery(services, content.language);
  await attempt(() => prefetchQuery(services, prayers, PrayerChanges, weekMs));
}

async function prefetchReadings(
  { api, device }: Services,
  { dates, today, language }: PinnedContent,
  region: CalendarRegion,
) {
  const keyOf = (date: string) => replyKey(readingsKey(date, region, language));
  const wanted = dates.filter((date) =>
    isMissingOrOld(device, keyOf(date), DayReadings, date < today ? Infinity : weekMs),
  );

  const from = wanted.at(0);
  const to = wanted.at(-1);
  if (from === undefined || to === undefined) return;

  const { days } = await api.listReadings({ from, to, region, language });
  const replies = days.map((day) => ({ key: keyOf(day.date), reply: day }));

  saveReplies(device.cache, replies);
  markPrefetched(device, ...replies.map(({ key }) => key));
}

async function prefetchParish(services: Services, { months }: PinnedContent, parishId: string) {
  for (const month of months) {
    await prefetchQuery(services, monthQuery(services, parishId, month), Occurrences, hourMs);
  }

  await prefetchQuery(services, parishQuery(services, parishId), Parish, hourMs);
}

/** It is the screen's own query, so what a screen has just fetched is not fetched again. */
async function prefetchQuery<Reply>(
  { device, queryClient }: Services,
  query: ReturnType<typeof savedQuery<Reply>>,
  schema: z.ZodType,
  freshForMs: number,
) {
  const key = replyKey(query.queryKey);
  if (!isMissingOrOld(device, key, schema, freshForMs)) return;

  await queryClient.query(query);
  markPrefetched(device, key);
}

function isMissingOrOld(
  { cache, clock }: Device,
  key: string,
  schema: z.ZodType,
  freshForMs: number,
) {
  const prefetchedAt = readPinned(cache)[key] ?? 0;
  // The phone's clock may have been set back since.
  const ageMs = Math.abs(clock.now().getTime() - prefetchedAt);

  return ageMs > freshForMs || readReply(cache, key, schema) === undefined;
}

function pinOnly({ cache }: Device, keys: string[]) {
  const before = readPinned(cache);

  savePinned(cache, Object.fromEntries(keys.map((key) => [key, before[key] ?? 0])));
}

function markPrefetched({ cache, clock }: Device, ...keys: string[]) {
  const pinned = readPinned(cache);
  for (const key of keys) pinned[key] = clock.now().getTime();

  savePinned(cache, pinned);
}
