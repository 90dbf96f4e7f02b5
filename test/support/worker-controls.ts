import { secondsFromNow } from '@parish/server/clock';
import type { Context } from '@parish/server/context';
import { holdLateMessages } from '@parish/server/features/messaging/delivery/holds';
import { wakeChannels } from '@parish/server/features/messaging/delivery/turns';
import { queues } from '@parish/server/jobs';
import type { TestClock } from './test-clock';

const sendingQueues = [
  queues.deliveries,
  queues.requestAnswers,
  queues.singleMails,
  queues.singleTexts,
];

/** Lets a test hold, hurry and await the real worker, which otherwise sends as soon as it can. */
export function createWorkerControls(context: Context, clock: TestClock) {
  const { jobs } = context;

  /** Ends a pause, and resolves once nothing more is due. */
  async function finish() {
    for (const queue of sendingQueues) await jobs.resumeQueue(queue);
    await holdLateMessages(context);
    await wakeChannels(context);
    await jobs.drain();
  }

  /** Moves the clock on, and runs what is then due. */
  async function skipSeconds(seconds: number) {
    await finish();
    clock.set(secondsFromNow(clock, seconds));

    // pg-boss goes by the real clock, so its waiting jobs are brought nearer instead.
    for (const queue of sendingQueues) {
      for (const job of await jobs.findJobs(queue, { queued: true })) {
        const startAfter = new Date(job.startAfter.getTime() - seconds * 1000);
        await jobs.update(queue, undefined, { id: job.id, startAfter });
      }
    }
    await finish();
  }

  return {
    finish,
    skipSeconds,
    skipMinutes: (minutes: number) => skipSeconds(minutes * 60),

    pause: async () => {
      for (const queue of sendingQueues) await jobs.pauseQueue(queue);
    },

    refreshFeeds: async () => {
      await finish();
      await jobs.send(queues.feeds);
      await finish();
    },

    announceRequests: async () => {
      await finish();
      await jobs.send(queues.requestAnnouncements);
      await finish();
    },

    keepHouse: async () => {
      await finish();
      await jobs.send(queues.housekeeping);
      await finish();
    },

    readPushReceipts: async () => {
      await finish();
      await jobs.send(queues.pushReceipts);
      await finish();
    },
  };
}
