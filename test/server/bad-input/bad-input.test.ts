// Spoils a good request to each route, one part at a time. BAD_INPUT_EFFORT=20 tries 20 times as many.
import { crc32 } from 'node:zlib';
import { ErrorReply, refusalStatuses } from '@parish/contract';
import { queues } from '@parish/server/jobs';
import fc from 'fast-check';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { badValueFor, damage, damaged, wrongContentType } from './bad-values';
import { goodRequest, withField } from './good-request';
import { startAndListRoutes } from './routes';
import { samplesFor } from './samples';
import { bodyOf, send } from './send';
import { watchTables } from './table-hashes';

const effort = Number(process.env.BAD_INPUT_EFFORT ?? 1);
const options = { timeout: 60_000 * effort };

const { server, routes } = await startAndListRoutes();
const hashTables = await watchTables(server.context);
afterAll(server.stop);

// Every table is hashed after each request, which rows left by earlier tests would slow.
beforeEach(async () => {
  const { db, jobs } = server.context;

  await server.given.noParishes();
  await server.given.noUsers();
  await jobs.deleteQueuedJobs(queues.deliveries);
  await jobs.deleteQueuedJobs(queues.singleMails);
  await jobs.deleteQueuedJobs(queues.singleTexts);

  for (const table of [
    'artworks',
    'images',
    'prayerEdits',
    'saintCorrections',
    'challenges',
    'parishVersions',
  ]) {
    await db.deleteFrom(table).execute();
  }
});

const named = (chosen) => chosen.map((route) => [route.name, route]);
const withFields = routes.filter(({ fields }) => fields.length > 0);
const withBody = routes.filter(({ fields }) => fields.some(({ path }) => path[0] === 'body'));
const withFile = routes.filter((route) => samplesFor(route).file);

function expectClearRefusal(route, { status, type, text }) {
  const cause = server.logLines.findLast((line) => line.includes('unexpected error'));
  expect(status, cause).toBeLessThan(500);

  const isPage = type.startsWith('text/html') && !route.pattern.startsWith('/v1/');
  if (!isPage) expect(refusalStatuses[ErrorReply.parse(JSON.parse(text)).error.code]).toBe(status);
}

/** Each spoiled request is either accepted, or clearly refused with nothing stored. */
async function expectToWithstand(route, { faults, spoil, runs }) {
  let good = await goodRequest(server, route);
  let tables = await hashTables();

  const property = fc.asyncProperty(faults, async (fault) => {
    const reply = await send(server, route, spoil(good, fault));

    if (reply.status >= 400) {
      expectClearRefusal(route, reply);
      expect(await hashTables()).toEqual(tables);
    } else {
      // An accepted change has used up a version, a code or the thing itself.
      if (route.method !== 'GET') good = await goodRequest(server, route);
      tables = await hashTables();
    }
  });

  await fc.assert(property, {
    seed: crc32(route.name),
    numRuns: runs * effort,
    endOnFailure: true,
  });
}

test.for(named(routes))('%s accepts a good request', async ([, route]) => {
  const { status, text } = await send(server, route, await goodRequest(server, route));

  expect(status, text).toBeLessThan(300);
});

test.for(named(withFields))('%s withstands a bad value in any field', options, ([, route]) => {
  const fields = route.fields.filter(({ path }) => path.length > 1 || path[0] === 'body');
  const faults = fields.map(({ path, schema }) => fc.tuple(fc.constant(path), badValueFor(schema)));

  return expectToWithstand(route, {
    faults: fc.noBias(fc.oneof(...faults)),
    spoil: (good, [path, value]) => withField(good, path, value),
    runs: fields.length * 6,
  });
});

test.for(named(withBody))('%s withstands a broken body', options, ([, route]) =>
  expectToWithstand(route, {
    faults: damage,
    spoil: (good, how) => ({ ...good, bytes: damaged(bodyOf(route, good), how) }),
    runs: 3,
  }),
);

test.for(named(withFile))('%s withstands a damaged file', options, ([, route]) =>
  expectToWithstand(route, {
    faults: damage,
    spoil: (good, how) => ({ ...good, bytes: damaged(good.bytes, how) }),
    runs: 20,
  }),
);

test.for(named([...withBody, ...withFile]))('%s withstands a wrong type', options, ([, route]) =>
  expectToWithstand(route, {
    faults: wrongContentType,
    spoil: (good, contentType) => ({ ...good, contentType }),
    runs: 3,
  }),
);
