import { queues, type Jobs } from '@parish/server/jobs';

const sendingQueues = [
  queues.deliveries,
  queues.requestAnswers,
  queues.singleMails,
  queues.singleTexts,
];

/** Lets a test hold, hurry and await the real worker, which otherwise sends as soon as it can. */
export function createWorkerControls(jobs: Jobs) {
  /** Ends a pause, and resolves once nothing more is due. */
  async function finish() {
    for (const queue of sendingQueues) await jobs.resumeQueue(queue);
    await jobs.drain();
  }

  return {
    finish,

    pause: async () => {
      for (const queue of sendingQueues) await jobs.pauseQueue(queue);
    },

    /** Brings each waiting retry this much nearer, and runs those that are then due. */
    skipMinutes: async (minutes: number) => {
      await finish();

      for (const queue of sendingQueues) {
        for (const job of await jobs.findJobs(queue, { queued: true })) {
          const startAfter = new Date(job.startAfter.getTime() - minutes * 60_000);
          await jobs.update(queue, undefined, { id: job.id, startAfter });
        }
      }
      await finish();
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
