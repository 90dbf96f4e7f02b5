// A reply's number seldom says whose fault it is. Postfix refuses our sender in its reply to the
// recipient, and Amazon SES in its reply to the content, so the words are read too.
import { z } from 'zod';
import type { Outcome } from './outcome';

const SmtpFailure = z
  .object({ code: z.string(), command: z.string(), response: z.string() })
  .partial()
  .catch({});

const signs = {
  fullOrBusyMailbox: /^\d+ [45]\.2\.[123] |mailbox (is )?full/,
  greylisting: /gr[ae]y-?list/,
  spentQuota: /^\d+ [45]\.4\.5 |daily|(message|sending) quota|credits/,
  throttling: /throttl|\brate\b|too (many|much|fast)|slow down/,
  serverFault: /^(421|503) |lookup failure|configuration|system storage|service failure/,
  ourSender: /^\d+ [45]\.1\.[78] |sender|from address|not verified|relay(ing| access| not)/,
  ourConnection: /^53[05] |authenticat|client host|helo command/,
  // Postfix's 5.1.1 when it may deliver only locally gives the domain in place of a reason.
  noWayOut: /address rejected: [\w-]+(\.[\w-]+)+$/,
  policy: /^\d+ 5\.7\./,
  content: /^552 |^\d+ 5\.(1\.|3\.4|6\.)|spam|virus|content|transaction failed: /,
  unknownAddress:
    /^\d+ 5\.1\.(1|2|3|6|10) |(user|recipient) (unknown|not found)|(unknown|no such) (user|recipient|mailbox)|does not exist/,
};

export function outcomeOfSmtpFailure(error: unknown): Outcome {
  const { code = 'failure', command, response } = SmtpFailure.parse(error);

  if (code === 'EENVELOPE' && command === 'API') {
    return { status: 'refused', reason: 'Not an email address' };
  }
  if (!response) return { status: 'unavailable', cause: 'down', reason: `SMTP ${code}` };

  // Addresses are taken out, or sender@example.org's refusal would read as our sender's.
  const reply = response
    .toLowerCase()
    .replace(/^(\d{3})-/, '$1 ')
    .replaceAll(/\S+@\S+/g, '');
  const numbers = /^\d{3}( \d\.\d+\.\d+)?/.exec(reply)?.[0];
  const reason = `SMTP ${numbers ?? code}`;

  const cause = channelFaultOf(reply, command);
  if (cause) return { status: 'unavailable', cause, reason, isCertain: namesUs(reply) };
  if (reply.startsWith('4')) return { status: 'deferred', reason };

  const gone = command === 'RCPT TO' && signs.unknownAddress.test(reply);
  return { status: 'refused', reason, gone };
}

/** Undefined if the reply is about this mail or its recipient alone. */
function channelFaultOf(reply: string, command: string | undefined) {
  const shows = (sign: keyof typeof signs) => signs[sign].test(reply);
  const isTemporary = reply.startsWith('4');

  if (shows('fullOrBusyMailbox') || shows('greylisting')) return undefined;

  if (shows('spentQuota')) return 'down';
  if (shows('throttling') && isTemporary) return 'throttled';
  if (shows('serverFault')) return 'down';
  if (namesUs(reply) || shows('noWayOut')) return 'rejected';

  if (command === 'RCPT TO' && !shows('policy')) return undefined;
  if (command === 'DATA' && shows('content')) return undefined;

  // Taking an unknown reply for our own fault only delays mail. The opposite mistake loses it.
  return isTemporary ? 'down' : 'rejected';
}

function namesUs(reply: string): boolean {
  return signs.ourSender.test(reply) || signs.ourConnection.test(reply);
}
