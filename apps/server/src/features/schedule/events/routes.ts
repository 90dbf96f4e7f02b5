import { Readable } from 'node:stream';
import { Occurrences, OccurrencesQuery } from '@parish/contract';
import { daysBetween } from '@parish/liturgy/dates';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../../context';
import type { Api } from '../../../http/api';
import { sendStream } from '../../../http/slow-readers';
import { Refusal } from '../../../refusal';
import { currentParishId } from '../../parishes/details/former-ids';
import { loadParishVersions } from '../../parishes/details/versions';
import { occurrenceRoutes } from './occurrence-routes';
import { writeFewOccurrences, writeOccurrences } from './write-occurrences';

/** The apps ask for a month, or for the six weeks of its page in a calendar. */
const everydayRangeDays = 42;

export function eventRoutes(api: Api, context: Context): void {
  api.get(
    '/v1/events',
    {
      config: { access: 'anyone' },
      schema: {
        summary: 'What runs at some parishes between two dates, in time order',
        querystring: OccurrencesQuery,
        response: { 200: Occurrences },
      },
    },
    ({ query }, reply) => sendOccurrences(context, query, reply),
  );

  occurrenceRoutes(api, context);
}

/** A reply's size shows only as it is made. One that proves too large to cache is streamed. */
async function sendOccurrences(context: Context, query: OccurrencesQuery, reply: FastifyReply) {
  const versions = await loadParishVersions(context.db, query.parishIds.map(currentParishId));

  try {
    await reply.sendCached({
      key: [query, versions],
      lane: daysBetween(query.from, query.to) > everydayRangeDays ? 'longTimes' : 'times',
      load: () => writeFewOccurrences(context, query),
    });
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'too_large')) throw error;

    await sendStream(reply, {
      lane: 'streamedTimes',
      type: 'application/json; charset=utf-8',
      secondsToRead: 60,
      open: async () => Readable.from(await writeOccurrences(context, query)),
    });
  }
}
