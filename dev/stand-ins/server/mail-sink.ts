import { once } from 'node:events';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Fault, Faults } from './faults';

export interface SentEmail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** By lower-case name, unfolded. */
  headers: Record<string, string>;
}

/** An SMTP server on a free loopback port, which keeps what it is given and passes nothing on. */
export async function startMailSink(faults: Faults) {
  const emails: SentEmail[] = [];
  const socketsByPort = new Map<number | undefined, Socket>();
  let mailsBeforeDropping = Infinity;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,

    onRcptTo({ address }, session, reply) {
      if (mailsBeforeDropping === 0) {
        socketsByPort.get(session.remotePort)?.destroy();
        return;
      }

      const fault = faults.attempt(address);
      if (fault) {
        reply(smtpError(replyFor(fault, address)));
        return;
      }

      mailsBeforeDropping -= 1;
      reply();
    },

    onData(stream, { envelope }, reply) {
      readEmail(stream).then((email) => {
        for (const { address } of envelope.rcptTo) emails.push({ to: address, ...email });
        reply();
      }, reply);
    },
  });

  // A sender that is killed in the middle of a mail must not crash the sink.
  smtp.on('error', () => undefined);

  const listener = smtp.listen(0, '127.0.0.1');
  listener.on('connection', (socket) => {
    const { remotePort } = socket;
    socketsByPort.set(remotePort, socket);
    socket.on('close', () => socketsByPort.delete(remotePort));
  });
  await once(listener, 'listening');

  const address = listener.address();
  if (address === null || typeof address === 'string') throw new Error('The sink has no port');

  return {
    url: `smtp://127.0.0.1:${address.port}`,
    emails,

    /** Takes this many more mails, then hangs up on every sender. Infinity ends the outage. */
    dropAfter: (count: number) => {
      mailsBeforeDropping = count;
    },

    stop: async () => {
      for (const socket of socketsByPort.values()) socket.destroy();
      await once(listener.close(), 'close');
    },
  };
}

/** What makes smtp-server give this reply, such as "550 5.1.1 User unknown". */
export function smtpError(reply: string): Error {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

const channelFaultReplies = {
  throttled: '454 Throttling failure: Maximum sending rate exceeded',
  down: '451 Temporary service failure',
  rejected: '553 5.7.1 Sender address rejected',
};

function replyFor(fault: Fault, address: string): string {
  if (fault.status === 'unavailable') return channelFaultReplies[fault.cause];
  if (fault.status === 'deferred') return `451 <${address}>: ${fault.reason}`;

  return `550 ${fault.gone ? '5.1.1' : '5.2.1'} <${address}>: ${fault.reason}`;
}

async function readEmail(stream: NodeJS.ReadableStream): Promise<Omit<SentEmail, 'to'>> {
  const email = await PostalMime.parse(await buffer(stream));
  const { subject = '', text = '', html = '' } = email;
  const headers = Object.fromEntries(email.headers.map(({ key, value }) => [key, value]));

  return { subject, text, html, headers };
}
