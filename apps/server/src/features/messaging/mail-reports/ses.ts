import { parseJson } from '@parish/contract/office';
import { z } from 'zod';
import { referenceHeader } from '../../../gateways/mailer';
import { ReportedTime, type MailReport } from './mail-report';

const Bounce = z.object({
  timestamp: ReportedTime,
  bounceType: z.string(),
  bounceSubType: z.string(),
  bouncedRecipients: z.array(z.object({ action: z.string(), status: z.string() }).partial()),
});

const SesNotification = z
  .object({
    mail: z.object({
      destination: z.array(z.string()),
      headers: z.array(z.object({ name: z.string(), value: z.string() })).default([]),
    }),
    delivery: z.object({ timestamp: ReportedTime }),
    bounce: Bounce,
    complaint: z.object({ timestamp: ReportedTime, complaintFeedbackType: z.string().nullish() }),
  })
  .partial();
type SesNotification = z.infer<typeof SesNotification>;

/** Amazon SNS carries each of SES's notifications as text. */
export const SnsMessage = z.union([
  z.object({
    Type: z.literal('Notification'),
    Message: z.string().transform(parseJson).pipe(SesNotification),
  }),
  z.object({
    Type: z.literal('SubscriptionConfirmation'),
    SubscribeURL: z.url({ protocol: /^https$/, hostname: /^sns\.[a-z\d-]+\.amazonaws\.com$/ }),
  }),
]);

// Our sender, a full mailbox, the mail's size or content, or the receiver's policy.
const statusOfGoodAddress = /^5\.(1\.[78]|2\.[23]|[67]\.\d+)$/;

/** Undefined for a notification that we have no use for. */
export function readSesNotification(notification: SesNotification): MailReport | undefined {
  const { mail, delivery, bounce, complaint } = notification;
  const event = eventOf(notification);
  // Each mail has one recipient. A bounce's own list may name where that one forwards to.
  const to = mail?.destination[0];
  const at = (delivery ?? bounce ?? complaint)?.timestamp;
  if (!event || !to || !at) return undefined;

  const reference = mail.headers.find(({ name }) => name === referenceHeader)?.value;
  return { event, to, at, reference };
}

function eventOf({
  delivery,
  bounce,
  complaint,
}: SesNotification): MailReport['event'] | undefined {
  if (delivery) return 'delivery';
  if (bounce) return eventOfBounce(bounce);

  return complaint && complaint.complaintFeedbackType !== 'not-spam' ? 'complaint' : undefined;
}

function eventOfBounce({ bounceType, bounceSubType, bouncedRecipients }: z.infer<typeof Bounce>) {
  const { action, status = '' } = bouncedRecipients[0] ?? {};

  if (bounceType === 'Permanent') {
    return statusOfGoodAddress.test(status) ? 'soft-bounce' : 'hard-bounce';
  }

  // An out-of-office reply also comes as a bounce, with no particular cause and no failure.
  const hasCause = bounceSubType !== 'General' && bounceSubType !== 'Undetermined';
  return hasCause || action === 'failed' ? 'soft-bounce' : undefined;
}
