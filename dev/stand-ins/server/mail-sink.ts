import { once } from 'node:events';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Faults } from './faults';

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
        const responseCode = fault.status === 'refused' ? 550 : 451;
        reply(Object.assign(new Error(`<${address}>: ${fault.reason}`), { responseCode }));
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

async function readEmail(stream: NodeJS.ReadableStream): Promise<Omit<SentEmail, 'to'>> {
  const email = await PostalMime.parse(await buffer(stream));
  const { subject = '', text = '', html = '' } = email;
  const headers = Object.fromEntries(email.headers.map(({ key, value }) => [key, value]));

  return { subject, text, html, headers };
}
