import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { channelFaultOfHttpStatus } from './http-fault';
import type { Outcome } from './outcome';
import type { Push, PushSender } from './push-sender';

interface ExpoAccount {
  accessToken: string;
  timeoutMs: number;
}

// A phone that is off for longer still finds the message in its inbox.
const lifetimeSeconds = 3 * 24 * 60 * 60;

export function createExpoPushSender({ accessToken, timeoutMs }: ExpoAccount): PushSender {
  // A request that waited in the SDK's own queue could be sent after our timeout.
  const expo = new Expo({ accessToken, maxConcurrentRequests: Infinity });
  const timeLimit = { milliseconds: timeoutMs };

  async function sendChunk(chunk: ExpoPushMessage[]): Promise<Outcome[]> {
    try {
      const tickets = await pTimeout(expo.sendPushNotificationsAsync(chunk), timeLimit);
      return tickets.map(outcomeOfTicket);
    } catch (error) {
      const outcome = outcomeOfFailedRequest(error);
      if (outcome.status === 'refused' && chunk.length > 1) return sendInHalves(chunk);

      return chunk.map(() => outcome);
    }
  }

  /** One token of another Expo project gets a whole request refused. Halving singles it out. */
  async function sendInHalves(chunk: ExpoPushMessage[]): Promise<Outcome[]> {
    const middle = Math.floor(chunk.length / 2);
    const first = await sendChunk(chunk.slice(0, middle));
    const second = await sendChunk(chunk.slice(middle));

    return [...first, ...second];
  }

  async function fetchReceipts(ids: string[]): Promise<Record<string, ExpoPushReceipt>> {
    try {
      return await pTimeout(expo.getPushNotificationReceiptsAsync(ids), timeLimit);
    } catch {
      // To the caller this is the same as receipts that are not ready: it can ask again.
      return {};
    }
  }

  return {
    async send(pushes) {
      const outcomes: Outcome[] = [];

      for (const chunk of expo.chunkPushNotifications(pushes.map(compose))) {
        outcomes.push(...(await sendChunk(chunk)));
      }
      return outcomes;
    },

    async receipts(ids) {
      const outcomes = new Map<string, Outcome>();

      for (const chunk of expo.chunkPushNotificationReceiptIds(ids)) {
        for (const [id, receipt] of Object.entries(await fetchReceipts(chunk))) {
          outcomes.set(id, outcomeOfReceipt(receipt));
        }
      }
      return outcomes;
    },
  };
}

function compose(push: Push): ExpoPushMessage {
  return {
    ...push,
    // Android shows nothing unless the app has made a channel of this name.
    channelId: 'messages',
    priority: 'high',
    sound: 'default',
    ttl: lifetimeSeconds,
  };
}

function outcomeOfTicket(ticket: ExpoPushTicket): Outcome {
  if (ticket.status === 'ok') return { status: 'accepted', providerId: ticket.id };
  return outcomeOfError(ticket);
}

function outcomeOfReceipt(receipt: ExpoPushReceipt): Outcome {
  return receipt.status === 'ok' ? { status: 'accepted' } : outcomeOfError(receipt);
}

function outcomeOfError({ details }: ExpoPushErrorReceipt): Outcome {
  // Expo's own wording quotes the token.
  const reason = `Expo ${details?.error ?? 'error'}`;

  switch (details?.error) {
    case 'DeviceNotRegistered':
      return { status: 'refused', reason, gone: true };
    // The rate is that of one device, and Apple's or Google's error may be about one token.
    case 'MessageRateExceeded':
    case 'ProviderError':
      return { status: 'deferred', reason };
    case 'ExpoError':
      return { status: 'unavailable', cause: 'down', reason };
    case 'InvalidCredentials':
      return { status: 'unavailable', cause: 'rejected', reason };
    default:
      return { status: 'refused', reason };
  }
}

const ErrorReply = z.object({ statusCode: z.number() });

function outcomeOfFailedRequest(error: unknown): Outcome {
  const reply = ErrorReply.safeParse(error);
  if (!reply.success) {
    return { status: 'unavailable', cause: 'down', reason: 'Expo did not answer' };
  }

  const { statusCode } = reply.data;
  const reason = `Expo HTTP ${statusCode}`;
  if (statusCode !== 400) return channelFaultOfHttpStatus(statusCode, reason);

  return { status: 'refused', reason };
}
