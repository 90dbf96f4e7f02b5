import type { Context } from './context';
import { deliverBatch } from './features/messaging/delivery/deliver-batch';
import { readPushReceipts } from './features/messaging/delivery/push-receipts';
import { batchSize, type Batch } from './features/messaging/delivery/queue-deliveries';
import { recordReach } from './features/messaging/reach/reach-history';
import { clearExpired } from './features/operations/housekeeping/clear-expired';
import { announceRequests } from './features/people/groups/announce-requests';
import { sendAnswer } from './features/people/groups/send-answer';
import type { RequestAnswer } from './features/people/lists/request-answers';
import type { QueuedMail } from './features/people/single-mail/queue-mail';
import { sendQueuedMail } from './features/people/single-mail/send-mail';
import type { SingleText } from './features/people/single-texts/queue-text';
import { sendQueuedText } from './features/people/single-texts/send-text';
import { refreshDueFeeds } from './features/schedule/calendar-import/refresh-feeds';
import { queues } from './jobs';

/** At most this many deliveries can be sent twice after a crash. */
const maxInFlight = 50;

const batchesAtOnce = Math.floor(maxInFlight / batchSize);

/** Works until the context is closed. Any number of processes may do so at once. */
export async function startWorker(context: Context): Promise<void> {
  const { jobs, reportError } = context;

  // pg-boss retries a job that throws, but does not log the error.
  function reportAndFail(error: unknown): never {
    reportError(error);
    throw new Error('The job failed. Its cause is in the log.');
  }

  await jobs.work<Batch>(
    queues.deliveries,
    {
      localConcurrency: batchesAtOnce,
      // A job's group is its channel, so a provider that hangs leaves room for the others.
      localGroupConcurrency: batchesAtOnce - 1,
      burstWhenBatchFull: true,
      notifyPollingIntervalSeconds: 5,
    },
    async (batches) => {
      for (const { data } of batches) await deliverBatch(context, data).catch(reportAndFail);
    },
  );

  await jobs.work<QueuedMail>(
    queues.singleMails,
    { burstWhenBatchFull: true, notifyPollingIntervalSeconds: 15 },
    async (mails) => {
      for (const { id, data } of mails) {
        const isDeferred = await sendQueuedMail(context, data).catch(reportAndFail);
        if (isDeferred) throw new Error('The provider asked us to try again later.');

        // A finished job would be kept for an hour, and a notice's holds a former address.
        await jobs.deleteJob(queues.singleMails, id);
      }
    },
  );

  await jobs.work<SingleText>(
    queues.singleTexts,
    // A whole congregation may text the keyword in the same minute.
    { localConcurrency: 3, burstWhenBatchFull: true, notifyPollingIntervalSeconds: 15 },
    async (texts) => {
      for (const { id, data } of texts) {
        const isDeferred = await sendQueuedText(context, data).catch(reportAndFail);
        if (isDeferred) throw new Error('The provider asked us to try again later.');

        await jobs.deleteJob(queues.singleTexts, id);
      }
    },
  );

  await jobs.work<RequestAnswer>(
    queues.requestAnswers,
    { burstWhenBatchFull: true, notifyPollingIntervalSeconds: 15 },
    async (answers) => {
      for (const { data } of answers) await sendAnswer(context, data).catch(reportAndFail);
    },
  );

  await jobs.schedule(queues.requestAnnouncements, '*/5 * * * *');
  await jobs.work(queues.requestAnnouncements, { pollingIntervalSeconds: 30 }, () =>
    announceRequests(context).catch(reportAndFail),
  );

  await jobs.schedule(queues.pushReceipts, '*/5 * * * *');
  await jobs.work(queues.pushReceipts, { pollingIntervalSeconds: 30 }, () =>
    readPushReceipts(context).catch(reportAndFail),
  );

  await jobs.schedule(queues.feeds, '*/5 * * * *');
  await jobs.work(queues.feeds, { pollingIntervalSeconds: 30 }, () =>
    refreshDueFeeds(context).catch(reportAndFail),
  );

  await jobs.schedule(queues.reach, '7 * * * *');
  await jobs.work(queues.reach, { pollingIntervalSeconds: 30 }, () =>
    recordReach(context).catch(reportAndFail),
  );

  await jobs.schedule(queues.housekeeping, '17 * * * *');
  await jobs.work(queues.housekeeping, { pollingIntervalSeconds: 30 }, () =>
    clearExpired(context).catch(reportAndFail),
  );
}
