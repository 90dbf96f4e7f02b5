import type { Context } from './context';
import { publishDueBulletins } from './features/bulletins/editions/publish-due';
import { holdLateMessages } from './features/messaging/delivery/holds';
import { readPushReceipts } from './features/messaging/delivery/push-receipts';
import {
  turnsPerChannel,
  turnsPerWorker,
  type Turn,
} from './features/messaging/delivery/queue-deliveries';
import {
  releaseOrphanedClaims,
  takeTurn,
  wakeChannels,
  wakeSlowedChannels,
} from './features/messaging/delivery/turns';
import { sendDueMessages } from './features/messaging/drafts/send-due-messages';
import { recordReach } from './features/messaging/reach/reach-history';
import { clearExpired } from './features/operations/housekeeping/clear-expired';
import { announceRequests } from './features/people/groups/announce-requests';
import { sendAnswer } from './features/people/groups/send-answer';
import { sendQueuedMail } from './features/people/single-mail/send-mail';
import { sendQueuedText } from './features/people/single-texts/send-text';
import { refreshDueFeeds } from './features/schedule/calendar-import/refresh-feeds';
import type { Outcome } from './gateways/outcome';
import { queues } from './jobs';
import { settleJob, type SingleSend } from './pacing/single-sends';

/** Works until the context is closed. Any number of processes may do so at once. */
export async function startWorker(context: Context): Promise<void> {
  const { jobs, reportError } = context;

  // pg-boss retries a job that throws, but does not log the error.
  function reportAndFail(error: unknown): never {
    reportError(error);
    throw new Error('The job failed. Its cause is in the log.');
  }

  const stops: (() => void)[] = [];
  jobs.once('stopped', () => {
    for (const stop of stops) stop();
  });

  function repeat(seconds: number, work: (context: Context) => Promise<void>) {
    // Only a warning, since it would be reported every second while the database is away.
    const warn = (err: unknown) => {
      context.log.warn({ err }, 'the deliveries could not be checked');
    };

    stops.push(context.clock.every(seconds, () => work(context).catch(warn)));
  }

  async function workOnSingles<Data extends SingleSend>(
    queue: string,
    send: (context: Context, data: Data) => Promise<Outcome | undefined>,
    { atOnce, hoursWorthSending }: { atOnce: number; hoursWorthSending: number },
  ) {
    await jobs.work<Data>(
      queue,
      { localConcurrency: atOnce, burstWhenBatchFull: true, notifyPollingIntervalSeconds: 15 },
      async (singles) => {
        for (const job of singles) {
          const outcome = await send(context, job.data).catch(reportAndFail);
          await settleJob(context, job, outcome, hoursWorthSending);
        }
      },
    );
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
  repeat(0.2, wakeSlowedChannels);
  repeat(15, holdLateMessages);
  repeat(60, releaseOrphanedClaims);
  repeat(3, sendDueMessages);
  repeat(3, publishDueBulletins);

  await workOnSingles(queues.singleMails, sendQueuedMail, { atOnce: 1, hoursWorthSending: 72 });
  // A whole congregation may text the keyword in the same minute.
  await workOnSingles(queues.singleTexts, sendQueuedText, { atOnce: 3, hoursWorthSending: 24 });
  await workOnSingles(queues.requestAnswers, sendAnswer, { atOnce: 1, hoursWorthSending: 72 });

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
