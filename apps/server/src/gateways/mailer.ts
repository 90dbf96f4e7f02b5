import type { Outcome } from './outcome';

/** Amazon SES reports all of a mail's headers, and Postmark only those with this prefix. */
export const referenceHeader = 'X-PM-Metadata-reference';

export interface Mail {
  /** One bare address. */
  to: string;
  /** Shown beside the operator's own address. */
  fromName: string;
  /** Bare addresses. Without any, a reply goes to the operator's. */
  replyTo?: string[];
  subject: string;
  text: string;
  html: string;
  /** A POST to this unsubscribes, with no sign-in. Mail apps offer it as a button. */
  unsubscribeUrl?: string;
  /** Comes back in the provider's reports of a delivery or a bounce. */
  reference?: string;
  /** A code never waits behind messages. */
  purpose: 'code' | 'message';
}

export interface Mailer {
  send(mail: Mail): Promise<Outcome>;
  close(): void;
}
