import { createSmtpMailer } from '@parish/server/gateways/smtp-mailer';
import { createFaults } from './faults';
import { startMailSink } from './mail-sink';
import { createMemoryPushSender } from './memory-push-sender';
import { createMemorySmsSender } from './memory-sms-sender';

/** Senders for all three channels that reach nobody, and the outbox of what they accepted. */
export async function startStandInSenders() {
  const faults = createFaults();
  const sink = await startMailSink(faults);
  const mailer = createSmtpMailer({
    url: sink.url,
    fromAddress: 'parish@example.org',
    codeTimeoutMs: 60_000,
  });
  const sms = createMemorySmsSender(faults);
  const push = createMemoryPushSender(faults);

  return {
    senders: { mailer, smsSender: sms.sender, pushSender: push.sender },

    outbox: {
      emails: sink.emails,
      texts: sms.texts,
      pushes: push.pushes,

      ...faults.controls,
      dropMailAfter: sink.dropAfter,
      /** Pushes to the token are accepted, and only their receipts say that it is dead. */
      reportGoneInReceipts: push.reportGoneInReceipts,
      deferInReceipts: push.deferInReceipts,

      /** The SMTP_URL by which another process can send to this outbox. */
      smtpUrl: sink.url,
      /** The one signature that makes an SMS callback genuine. */
      smsSignature: sms.genuineSignature,
      /** Has the `providerId` and `statusCallbackUrl` that a callback needs. */
      lastTextTo: sms.lastTextTo,
      inboundRequest: sms.inboundRequest,
    },

    stop: async () => {
      mailer.close();
      await sink.stop();
    },
  };
}

export type Outbox = Awaited<ReturnType<typeof startStandInSenders>>['outbox'];
