import type { GroupKind } from '@parish/contract';

export const kindWords: Record<GroupKind, { name: string; meaning: string }> = {
  open: { name: 'Open to all', meaning: 'Anyone can join.' },
  byApproval: {
    name: 'By approval',
    meaning: 'Anyone can ask to join. Staff or its leaders approve each request.',
  },
  private: {
    name: 'Private',
    meaning: 'Only its members see it. Staff or its leaders add them.',
  },
};
