import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';
import { referenceHeader, type Mail, type Mailer } from './mailer';
import type { Outcome } from './outcome';

interface SmtpAccount {
  url: string;
  fromAddress: string;
  /** The pool's queue has no timeout, so without this a code could be sent after it has expired. */
  codeTimeoutMs: number;
}

export function createSmtpMailer({ url, fromAddress, codeTimeoutMs }: SmtpAccount): Mailer {
  const pools = { code: createPool(url, 4), message: createPool(url, 10) };

  return {
    async send(mail) {
      const message = compose(mail, fromAddress);
      const signal = mail.purpose === 'code' ? AbortSignal.timeout(codeTimeoutMs) : undefined;

      try {
        const { messageId } = await pools[mail.purpose].sendMail({ ...message, signal });
        return { status: 'accepted', providerId: messageId };
      } catch (error) {
        return outcomeOfFailure(error);
      }
    },

    close() {
      pools.code.close();
      pools.message.close();
    },
  };
}

function createPool(url: string, maxConnections: number) {
  return createTransport({
    url,
    pool: true,
    maxConnections,
    // Otherwise the password goes in the clear to a server that does not offer STARTTLS.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 120_000,
  });
}

function compose(mail: Mail, fromAddress: string): SendMailOptions {
  // Given as objects, names and addresses are quoted. As strings they would be parsed as lists.
  const message = {
    from: { name: mail.fromName, address: fromAddress },
    to: { name: '', address: mail.to },
    replyTo: mail.replyTo?.map((address) => ({ name: '', address })),
    subject: mail.subject,
    text: mail.text,
    html: mail.html,
    headers: mail.reference ? { [referenceHeader]: mail.reference } : undefined,
  };
  if (!mail.unsubscribeUrl) return message;

  return { ...message, list: { unsubscribe: mail.unsubscribeUrl, unsubscribePost: true } };
}

const SmtpFailure = z
  .object({ code: z.string(), command: z.string(), response: z.string(), permanent: z.boolean() })
  .partial()
  .catch({});

function outcomeOfFailure(error: unknown): Outcome {
  const { code = 'failure', command, response = '', permanent } = SmtpFailure.parse(error);

  if (code === 'EENVELOPE' && command === 'API') {
    return { status: 'refused', reason: 'Not an email address' };
  }

  // Only the reply's numbers are kept, such as 550 5.1.1. Its words often quote the address.
  const replyCode = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(response)?.[0].replace('-', ' ');

  // A refused password or sender, a missing sign-in (530) or a spent quota (5.4.5) says nothing
  // against this mail, which can go once the operator has mended the fault.
  const isAboutAccount = /^530|5\.4\.5$/.test(replyCode ?? '');
  const isAboutThisMail = (command === 'RCPT TO' || command === 'DATA') && !isAboutAccount;
  const isRefused = isAboutThisMail && permanent;

  return { status: isRefused ? 'refused' : 'deferred', reason: `SMTP ${replyCode ?? code}` };
}
