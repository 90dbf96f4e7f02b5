import { createTransport, type SendMailOptions } from 'nodemailer';
import { referenceHeader, type Mail, type Mailer } from './mailer';
import { outcomeOfSmtpFailure } from './smtp-outcome';
import { createRateLimiter, millisecondsBetweenMessages } from './smtp-rate-limit';

interface SmtpAccount {
  url: string;
  fromAddress: string;
  /** The pool's queue has no timeout, so without this a code could be sent after it has expired. */
  codeTimeoutMs: number;
}

export function createSmtpMailer({ url, fromAddress, codeTimeoutMs }: SmtpAccount): Mailer {
  const pools = { code: createPool(url, 4), message: createPool(url, 10) };
  const waitForTurn = createRateLimiter(millisecondsBetweenMessages(url));

  return {
    async send(mail) {
      if (mail.purpose === 'message') await waitForTurn();

      const message = compose(mail, fromAddress);
      const signal = mail.purpose === 'code' ? AbortSignal.timeout(codeTimeoutMs) : undefined;

      try {
        const { messageId } = await pools[mail.purpose].sendMail({ ...message, signal });
        return { status: 'accepted', providerId: messageId };
      } catch (error) {
        return outcomeOfSmtpFailure(error);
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
    // Otherwise nodemailer changes the capitals that Postmark documents.
    normalizeHeaderKey: (key) =>
      key.toLowerCase() === referenceHeader.toLowerCase() ? referenceHeader : key,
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
