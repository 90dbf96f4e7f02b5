import type { SentMessage } from '@parish/contract';

export function senderOf({ sentBy, byLeader }: SentMessage): string {
  return byLeader ? `${sentBy} (group leader)` : sentBy;
}
