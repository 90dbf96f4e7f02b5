/** What has reached someone once the worker has sent all that is due. */
export function sentBy({ worker, outbox }) {
  return {
    mailsTo: async ({ email }) => {
      await worker.finish();
      return outbox.emails.filter(({ to }) => to === email);
    },

    textsTo: async ({ phone }) => {
      await worker.finish();
      return outbox.texts.filter(({ to }) => to === phone);
    },
  };
}
