import type { Context } from './context';
import { holdLateMessages } from './features/messaging/delivery/holds';
import { readPushReceipts } from './features/messaging/delivery/push-receipts';
import {
  turnsPerChannel,
  turnsPerWorker,
  type Turn,
} from './features/messaging/delivery/queue-deliveries';
import { takeTurn, wakeChannels } from './features/messaging/delivery/turns';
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

/** Works until the context is closed. Any number of processes may do so at once. */
export async function startWorker(context: Context): Promise<void> {
  const { jobs, reportError } = context;

  // pg-boss retries a job that throws, but does not log the error.
  function reportAndFail(error: unknown): never {
    reportError(error);
    throw new Error('The job failed. Its cause is in the log.');
  }

  function repeat(seconds: number, work: (context: Context) => Promise<void>) {
    // Only a warning, since it would be reported every second while the database is away.
    const warn = (err: unknown) => {
      context.log.warn({ err }, 'the deliveries could not be checked');
    };
    const stop = context.clock.every(seconds, () => work(context).catch(warn));

    jobs.once('stopped', stop);
  }

  await jobs.work<Turn>(
    queues.deliveries,
    {
      localConcurrency: turnsPerWorker,
      // A job's group is its channel.
      localGroupConcurrency: turnsPerChannel,
      burstWhenBatchFull: true,
      notifyPollingIntervalSeconds: 5,
    },
    async (turns) => {
      for (const turn of turns) await takeTurn(context, turn).catch(reportAndFail);
    },
  );
  repeat(1, wakeChannels);
  repeat(15, holdLateMessages);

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
