import type { Outcome } from './outcome';

export interface Sms {
  /** A number such as +12175550123. */
  to: string;
  body: string;
  /** Codes have a sender of their own, so that replying STOP to a parish locks nobody out. */
  purpose: 'code' | 'message';
  statusCallbackUrl?: string;
}

export interface SmsCallback {
  /** The whole address that was called, from PUBLIC_URL to the end of the query. */
  url: string;
  signature: string;
  /** Every field of the form, also those that we don't use. */
  fields: Record<string, unknown>;
}

export interface SmsSender {
  send(sms: Sms): Promise<Outcome>;
  isGenuineCallback(callback: SmsCallback): boolean;
}
