import type { Channel, SentMessage } from '@parish/contract';
import type { Miss } from '@parish/contract/office';

const formatList = (items: string[]) => new Intl.ListFormat('en-US').format(items);

export function audienceWords(message: SentMessage): string {
  const { isBulletin, groupName, alsoTo, otherParishes } = message;
  if (isBulletin) return 'Email list (bulletin)';

  const groupNames = [groupName, ...alsoTo.map((audience) => audience.groupName)];
  const here = formatList(groupNames.map((name) => name ?? 'Whole parish'));

  return otherParishes.length > 0 ? `${here} (also at ${formatList(otherParishes)})` : here;
}

/** Such as another parish, or for a leader the rest of this one. */
export function hasUnreportedAudiences({ audienceCount, alsoTo }: SentMessage): boolean {
  return audienceCount > alsoTo.length + 1;
}

const providerKinds: Record<Channel, string> = {
  push: 'notification',
  email: 'email',
  sms: 'text',
};

export function waitingWords(channels: Channel[]): string {
  const kinds = formatList(channels.map((channel) => providerKinds[channel]));

  return `Waiting for the ${kinds} ${channels.length > 1 ? 'providers' : 'provider'}`;
}

const deadAddress: Record<Channel, string> = {
  push: 'They no longer have the app.',
  email: 'The address does not exist, or takes no more of our mail.',
  sms: 'The number cannot get our texts.',
};

const refused: Record<Channel, string> = {
  push: 'Their phone did not take it.',
  email: 'Their mailbox turned it away. It may be full.',
  sms: 'Their carrier did not deliver it. The phone may be off, or a landline.',
};

export function explainMiss({ channel, reason }: Miss): string {
  const explanations = {
    dead_address: deadAddress[channel],
    corrected: 'The address was wrong, and has since been corrected.',
    refused: refused[channel],
    no_answer: 'We tried several times, and could not get through.',
    said_no: 'They opted out or left the list before their turn.',
    over_allowance: 'The parish’s allowance of texts was used up.',
    overtaken:
      'A later message had already reached them, and this one would have been out of order.',
    stopped: 'The message was stopped before their turn.',
    withdrawn: 'The bulletin was withdrawn before their turn.',
  };

  return explanations[reason];
}
