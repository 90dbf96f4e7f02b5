import { PgBoss } from 'pg-boss';
import { maintenanceLimits } from './db/time-limits';
import type { Log } from './log';

export type Jobs = PgBoss;

export const queues = {
  deliveries: 'deliveries',
  singleMails: 'single-mails',
  singleTexts: 'single-texts',
  requestAnswers: 'request-answers',
  requestAnnouncements: 'request-announcements',
  pushReceipts: 'push-receipts',
  feeds: 'calendar-feeds',
  reach: 'reach',
  housekeeping: 'housekeeping',
};

/** On first use this also creates pg-boss's own tables, in the schema `pgboss`. */
export async function connectJobs(
  databaseUrl: string,
  log: Log,
  limits = maintenanceLimits,
): Promise<Jobs> {
  // pg-boss hands these on to pg, and closes any connection whose query fails or times out.
  const pool = {
    connectionString: databaseUrl,
    max: 3,
    connectionTimeoutMillis: limits.connect,
    query_timeout: limits.answer,
  };

  const jobs = new PgBoss({
    ...pool,
    // pg-boss checks this connection every ten seconds, and replaces a silent one.
    useListenNotify: true,
    // With the heartbeat below, these hand a dead worker's jobs on within half a minute.
    superviseIntervalSeconds: 3,
    monitorIntervalSeconds: 3,
    // How often finished jobs are deleted. They are kept for a week unless their queue says less.
    maintenanceIntervalSeconds: 3600,
  });

  // Without a listener, a database outage would end the process. pg-boss reconnects by itself.
  jobs.on('error', (error) => {
    log.warn({ err: error }, 'the job queue met a fault');
  });

  // Such as a pooler without LISTEN, or a backlog. A warning's data can quote a job.
  jobs.on('warning', ({ message }) => {
    log.warn(message);
  });

  await jobs.start();

  // A queue that exists is left as it is: a change to these options needs `updateQueue`.
  // The retries are for our own faults, such as a crash. A provider's are counted by delivery.
  await jobs.createQueue(queues.deliveries, {
    notify: true,
    heartbeatSeconds: 10,
    retryLimit: 100,
    retryBackoff: true,
    retryDelayMax: 3600,
    deleteAfterSeconds: 3600,
  });
  // These retries are also for a provider's faults, and go on for about three days.
  await jobs.createQueue(queues.singleMails, {
    notify: true,
    heartbeatSeconds: 10,
    retryLimit: 80,
    retryDelay: 15,
    retryBackoff: true,
    retryDelayMax: 3600,
    deleteAfterSeconds: 3600,
  });
  // These end within a day, after which a reply would only puzzle its reader.
  await jobs.createQueue(queues.singleTexts, {
    notify: true,
    heartbeatSeconds: 10,
    retryLimit: 25,
    retryDelay: 15,
    retryBackoff: true,
    retryDelayMax: 3600,
    deleteAfterSeconds: 3600,
  });
  await jobs.createQueue(queues.requestAnswers, {
    notify: true,
    heartbeatSeconds: 10,
    retryLimit: 25,
    retryBackoff: true,
    retryDelayMax: 3600,
    deleteAfterSeconds: 3600,
  });
  await jobs.createQueue(queues.requestAnnouncements, { policy: 'exclusive', retryLimit: 0 });
  await jobs.createQueue(queues.pushReceipts, { policy: 'exclusive', retryLimit: 0 });
  await jobs.createQueue(queues.feeds, { policy: 'exclusive', retryLimit: 0 });
  await jobs.createQueue(queues.reach, { policy: 'exclusive', retryLimit: 0 });
  await jobs.createQueue(queues.housekeeping, { policy: 'exclusive', retryLimit: 0 });

  return jobs;
}

/** Lets the batches under way finish, within the time that a stopping process is given. */
export function closeJobs(jobs: Jobs): Promise<void> {
  return jobs.stop({ timeout: 8000 });
}
