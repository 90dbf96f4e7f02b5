import { ReplyMismatchError } from '@parish/client';
import { DayReadings, Occurrences, Parish, Prayers } from '@parish/contract';
import type { CalendarRegion } from '@parish/liturgy/vocabulary';
import type { z } from 'zod';
import { isRefusal } from '../../data/failures';
import type { savedQuery } from '../../data/saved-query';
import {
  readPromised,
  readReply,
  removeReplies,
  replyKey,
  replyKeysUnder,
  savePromised,
  saveReplies,
} from '../../data/saved-replies';
import type { Device } from '../../device/device';
import type { Services } from '../../services';
import { monthQuery } from '../events/use-occurrences';
import { parishQuery } from '../parishes/use-parish';
import { prayersQuery } from '../prayers/use-prayers';
import { readingsKey } from '../readings/use-readings';
import { promisedContent, promisedKeys, type PromisedContent } from './promised-content';

const hourMs = 3_600_000;
const weekMs = 7 * 24 * hourMs;

/**
 * Fetches what is promised but missing or old. One request goes at a time, which leaves a weak signal
 * to the screens, and the first that fails ends the round.
 */
export async function topUp(services: Services, signal: AbortSignal) {
  const content = promisedContent(services);
  promiseOnly(services.device, promisedKeys(services, content));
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
    await attempt(() => topUpReadings(services, content, region));
  }
  removeReadingsBefore(services.device, content.firstDate);

  for (const parishId of content.parishIds) {
    await attempt(() => topUpParish(services, content, parishId));
  }

  const prayers = prayersQuery(services, content.language);
  await attempt(() => topUpQuery(services, prayers, Prayers, weekMs));
}

async function topUpReadings(
  { api, device }: Services,
  { dates, today, language }: PromisedContent,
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
  noteToppedUp(device, ...replies.map(({ key }) => key));
}

async function topUpParish(services: Services, { months }: PromisedContent, parishId: string) {
  for (const month of months) {
    await topUpQuery(services, monthQuery(services, parishId, month), Occurrences, hourMs);
  }

  const query = parishQuery(services, parishId);
  await topUpQuery(services, query, Parish, hourMs);

  // The server answers for a merged parish with the one that was kept.
  const parish = readReply(services.device.cache, replyKey(query.queryKey), Parish);
  if (parish && parish.id !== parishId) services.favorites.followMerge(parishId, parish);
}

/** It is the screen's own query, so what a screen has just fetched is not fetched again. */
async function topUpQuery<Reply>(
  { device, queryClient }: Services,
  query: ReturnType<typeof savedQuery<Reply>>,
  schema: z.ZodType<Reply>,
  freshForMs: number,
) {
  const key = replyKey(query.queryKey);
  if (!isMissingOrOld(device, key, schema, freshForMs)) return;

  await queryClient.query(query);
  noteToppedUp(device, key);
}

function isMissingOrOld(
  { cache, clock }: Device,
  key: string,
  schema: z.ZodType,
  freshForMs: number,
) {
  const toppedUpAt = readPromised(cache)[key] ?? 0;
  // The phone's clock may have been set back since.
  const ageMs = Math.abs(clock.now().getTime() - toppedUpAt);

  return ageMs > freshForMs || readReply(cache, key, schema) === undefined;
}

function promiseOnly({ cache }: Device, keys: string[]) {
  const before = readPromised(cache);

  savePromised(cache, Object.fromEntries(keys.map((key) => [key, before[key] ?? 0])));
}

function noteToppedUp({ cache, clock }: Device, ...keys: string[]) {
  const promised = readPromised(cache);
  for (const key of keys) promised[key] = clock.now().getTime();

  savePromised(cache, promised);
}

function removeReadingsBefore({ cache }: Device, date: string) {
  const firstKept = replyKey(['readings', date]);
  const past = replyKeysUnder(cache, ['readings']).filter((key) => key < firstKept);

  removeReplies(cache, past);
}
