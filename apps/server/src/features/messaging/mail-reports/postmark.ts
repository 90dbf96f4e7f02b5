import { z } from 'zod';
import { ReportedTime, type MailReport } from './mail-report';

export const PostmarkRecord = z.object({
  RecordType: z.string(),
  Metadata: z.object({ reference: z.string().optional() }).nullish(),
  // Of a delivery.
  Recipient: z.string().optional(),
  DeliveredAt: ReportedTime.optional(),
  // Of a bounce or a complaint.
  Type: z.string().optional(),
  Email: z.string().optional(),
  BouncedAt: ReportedTime.optional(),
});
type PostmarkRecord = z.infer<typeof PostmarkRecord>;

/** Undefined for a record that we have no use for. */
export function readPostmarkRecord(record: PostmarkRecord): MailReport | undefined {
  const event = eventOf(record);
  const to = record.Email ?? record.Recipient;
  const at = record.BouncedAt ?? record.DeliveredAt;
  if (!event || !to || !at) return undefined;

  return { event, to, at, reference: record.Metadata?.reference };
}

function eventOf({ RecordType, Type }: PostmarkRecord): MailReport['event'] | undefined {
  if (RecordType === 'Delivery') return 'delivery';

  switch (Type) {
    case 'SpamComplaint':
      return 'complaint';
    case 'HardBounce':
    case 'BadEmailAddress':
      return 'hard-bounce';
    case 'SoftBounce':
    case 'DnsError':
    case 'Blocked':
    case 'SpamNotification':
    case 'DMARCPolicy':
    case 'SMTPApiError':
      return 'soft-bounce';
    default:
      // Postmark also files delays and out-of-office replies as bounces.
      return undefined;
  }
}
