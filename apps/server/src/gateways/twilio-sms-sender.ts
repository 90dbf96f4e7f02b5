import twilio from 'twilio';
import { z } from 'zod';
import { channelFaultOfHttpStatus } from './http-fault';
import type { Outcome } from './outcome';
import type { Sms, SmsSender } from './sms-sender';
import { channelFaultOfTwilioCode, optedOutCode } from './twilio-errors';

interface TwilioAccount {
  apiUrl: string;
  accountSid: string;
  authToken: string;
  /** Each is a number, or the SID of a Messaging Service. */
  senders: Record<Sms['purpose'], string>;
  timeoutMs: number;
}

const codeLifetimeSeconds = 600;

export function createTwilioSmsSender(account: TwilioAccount): SmsSender {
  // A client has a limited number of connections, which a broadcast can fill.
  const clients = { code: createClient(account), message: createClient(account) };

  return {
    async send({ to, body, purpose, statusCallbackUrl }) {
      const sender = account.senders[purpose];

      try {
        const { sid } = await clients[purpose].messages.create({
          ...(sender.startsWith('MG') ? { messagingServiceSid: sender } : { from: sender }),
          to,
          body,
          statusCallback: statusCallbackUrl,
          validityPeriod: purpose === 'code' ? codeLifetimeSeconds : undefined,
        });
        return { status: 'accepted', providerId: sid };
      } catch (error) {
        return outcomeOfFailure(error);
      }
    },

    isGenuineCallback: ({ url, signature, fields }) =>
      twilio.validateRequest(account.authToken, signature, url, fields),
  };
}

function createClient({ apiUrl, accountSid, authToken, timeoutMs }: TwilioAccount) {
  const client = twilio(accountSid, authToken, { timeout: timeoutMs });
  client.api.baseUrl = apiUrl;
  return client;
}

const ErrorReply = z.object({ status: z.number(), code: z.number().optional() });

function outcomeOfFailure(error: unknown): Outcome {
  const reply = ErrorReply.safeParse(error);
  if (!reply.success) {
    return { status: 'unavailable', cause: 'down', reason: 'Twilio did not answer' };
  }

  // Twilio's own wording quotes the number.
  const { status, code } = reply.data;
  const reason = code ? `Twilio ${code}` : `Twilio HTTP ${status}`;

  const channelFault = code && channelFaultOfTwilioCode(code);
  if (channelFault) return channelFault;
  if (status !== 400) return channelFaultOfHttpStatus(status, reason);

  return { status: 'refused', reason, gone: code === optedOutCode };
}
