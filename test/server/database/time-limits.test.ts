import { closeClone } from '@parish/dev-server/databases';
import { takeAdvisoryLock } from '@parish/server/db/advisory-lock';
import { connectDatabase } from '@parish/server/db/database';
import { maintenanceLimits } from '@parish/server/db/time-limits';
import { isDatabaseTimeout } from '@parish/server/db/timeout';
import { closeJobs, connectJobs, queues } from '@parish/server/jobs';
import { createLog } from '@parish/server/log';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../../support/database-template';
import { startDatabaseProxy } from '../../support/proxy';

const databaseUrl = await createTestDatabase();
const log = createLog('error', process.stderr);
afterAll(() => closeClone(databaseUrl));

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

const selectOne = async (db) => (await sql`select 1 as one`.execute(db)).rows;

async function proxiedDatabase(limits = {}) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const db = await connectDatabase(proxy.url, log, { ...maintenanceLimits, ...limits });
  onTestFinished(() => db.destroy().finally(proxy.cut));

  return { db, proxy };
}

async function proxiedJobs(limits = {}) {
  const proxy = await startDatabaseProxy(databaseUrl);
  const jobs = await connectJobs(proxy.url, log, { ...maintenanceLimits, ...limits });
  onTestFinished(async () => {
    proxy.cut();
    await closeJobs(jobs);
  });

  return { jobs, proxy };
}

/** Starts the work, and moves the timers that it sets on by this long. Resolves to its error. */
async function errorAfter(milliseconds, work) {
  const outcome = work().catch((error) => error);
  await vi.advanceTimersByTimeAsync(milliseconds);

  return outcome;
}

test('a query that runs too long times out', async () => {
  const { db } = await proxiedDatabase({ query: 500 });

  await expect(sql`select pg_sleep(600)`.execute(db)).rejects.toSatisfy(isDatabaseTimeout);
});

test('a wait for a lock times out', async () => {
  const { db } = await proxiedDatabase({ lock: 20 });

  const waiting = db.transaction().execute(async (holder) => {
    await takeAdvisoryLock(holder, 'held');
    await takeAdvisoryLock(db, 'held');
  });

  await expect(waiting).rejects.toSatisfy(isDatabaseTimeout);
});

test('a wait for a free connection times out', async () => {
  const { db } = await proxiedDatabase();
  const holders = await Promise.all(
    Array.from({ length: 10 }, () => db.startTransaction().execute()),
  );

  const error = await errorAfter(maintenanceLimits.connect, () => selectOne(db));
  await Promise.all(holders.map((holder) => holder.rollback().execute()));

  expect(error).toSatisfy(isDatabaseTimeout);
});

test('a transaction that goes on for ever times out', async () => {
  const { db } = await proxiedDatabase({ transaction: 60_000 });

  const error = await errorAfter(60_000, () =>
    db.transaction().execute(async (transaction) => {
      for (;;) await selectOne(transaction);
    }),
  );

  expect(error).toSatisfy(isDatabaseTimeout);
});

test('a transaction on a silent connection times out', async () => {
  const { db, proxy } = await proxiedDatabase();
  proxy.silence();

  const error = await errorAfter(maintenanceLimits.answer, () =>
    db.transaction().execute(selectOne),
  );

  expect(error).toSatisfy(isDatabaseTimeout);
});

test('a silent connection is replaced', async () => {
  const { db, proxy } = await proxiedDatabase();
  proxy.silence();

  await errorAfter(maintenanceLimits.answer, () => selectOne(db));

  expect(await selectOne(db)).toEqual([{ one: 1 }]);
});

test('an abandoned transaction loses its locks', async () => {
  const { db } = await proxiedDatabase({ idleTransaction: 20 });

  const waiting = db.connection().execute(async (abandoned) => {
    await sql`begin; select pg_advisory_xact_lock(1)`.execute(abandoned);
    await sql`select pg_advisory_xact_lock(1)`.execute(db);
  });

  await expect(waiting).resolves.toBeUndefined();
});

test('the job queue replaces its silent connections', async () => {
  const { jobs, proxy } = await proxiedJobs();
  const readQueues = () => jobs.getQueues([queues.feeds]);
  proxy.silence();

  await errorAfter(maintenanceLimits.answer, () =>
    Promise.all([readQueues(), readQueues(), readQueues()]),
  );

  expect(await readQueues()).toHaveLength(1);
});

test('the job queue listens again after its connection goes silent', async () => {
  const { jobs, proxy } = await proxiedJobs({ connect: maintenanceLimits.answer });
  const onListening = vi.fn();
  jobs.on('listening', onListening);

  proxy.silence();

  await vi.waitFor(async () => {
    await vi.advanceTimersByTimeAsync(5000);
    expect(onListening).toHaveBeenCalled();
  }, 20_000);
});
