import type { Audience, FlyerPage } from '@parish/contract';
import type { Language } from '@parish/liturgy/vocabulary';
import type { MessageKind } from '../../../db/tables';
import type { Outcome } from '../../../gateways/outcome';

/** What is being delivered. */
export interface Notice extends Audience {
  id: string;
  parishName: string;
  groupName: string | null;
  title: string;
  body: string;
  flyer: FlyerPage[];
  /** Empty if the parish has given no address. */
  replyTo: string[];
  kind: MessageKind;
  /** Set for a bulletin's push or email. */
  bulletinId: string | null;
}

export interface Recipient {
  userId: string;
  language: Language;
  /** An email address, a phone number or one device's token. */
  to: string;
}

export interface Attempt {
  userId: string;
  outcome: Outcome;
}

/** For a worker that lacks a channel which the API has. The operator may yet mend its settings. */
export const channelOff: Outcome = {
  status: 'unavailable',
  cause: 'down',
  reason: 'The channel is not set up',
};
