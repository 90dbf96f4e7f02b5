import { randomUUID } from 'node:crypto';
import type { Client } from '@parish/client';
import type { DraftContent } from '@parish/contract';

const content: DraftContent = {
  groupId: null,
  alsoTo: [],
  title: 'Fish fry',
  body: 'Friday in the hall.',
  flyer: [],
  sendAt: null,
};

export const messageDraftBuilders = {
  messageDraft: (
    parish: { id: string },
    author: { api: Client },
    fields: Partial<DraftContent> = {},
  ) => author.api.saveMessageDraft(parish.id, randomUUID(), { ...content, ...fields, version: 0 }),

  /** For 8:00 on the day after the test clock's first, unless the fields say otherwise. */
  scheduledMessage: (
    parish: { id: string },
    author: { api: Client },
    fields: Partial<DraftContent> = {},
  ) =>
    author.api.submitMessage(parish.id, {
      ...content,
      id: randomUUID(),
      sendAt: '2027-01-08T08:00',
      ...fields,
    }),
};
