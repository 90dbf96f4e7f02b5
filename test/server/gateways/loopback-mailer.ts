import { once } from 'node:events';
import { createSmtpMailer } from '@parish/server/gateways/smtp-mailer';
import { smtpError } from '@parish/stand-ins/server/mail-sink';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** The real mailer, and for the rest of the test an SMTP server on loopback for it to talk to. */
export async function mailerFor(
  serverOptions,
  { login = '', query = '', codeTimeoutMs = 60_000 } = {},
) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    ...serverOptions,
  });
  // A sender that distrusts the certificate hangs up, which the server reports as an error.
  server.on('error', () => undefined);

  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const url = `smtp://${login}127.0.0.1:${listener.address().port}${query}`;
  const mailer = createSmtpMailer({ url, fromAddress: 'parish@example.org', codeTimeoutMs });
  onTestFinished(() => {
    mailer.close();
    server.close();
  });
  return mailer;
}

/** A server's options. `replyFor` is given the address, and gives a reply, or nothing to accept. */
export function answering(step: 'MAIL' | 'RCPT' | 'DATA', replyFor) {
  function answer({ address }, _session, done) {
    const reply = replyFor(address);
    done(reply && smtpError(reply));
  }

  function answerContent(stream, session, done) {
    stream.resume().on('end', () => answer(session.envelope.rcptTo[0], session, done));
  }

  const optionsByStep = {
    MAIL: { onMailFrom: answer },
    RCPT: { onRcptTo: answer },
    DATA: { onData: answerContent },
  };
  return optionsByStep[step];
}
