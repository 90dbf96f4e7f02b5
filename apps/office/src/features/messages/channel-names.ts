import type { Channel } from '@parish/contract';

export const channelNames: Record<Channel, string> = {
  push: 'Notification',
  email: 'Email',
  sms: 'Text',
};
