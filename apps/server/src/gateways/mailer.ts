import type { Outcome } from './outcome';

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
  /** A code never waits behind messages. */
  purpose: 'code' | 'message';
}

export interface Mailer {
  send(mail: Mail): Promise<Outcome>;
  close(): void;
}
