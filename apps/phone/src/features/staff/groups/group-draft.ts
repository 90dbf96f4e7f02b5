import { StaffGroup } from '@parish/contract';
import { z } from 'zod';

export const GroupDraft = z.object({
  name: z.string(),
  description: z.string(),
  byApproval: z.boolean(),
  /** The group as it was when the editing began, or null for a new one. */
  base: StaffGroup.nullable(),
});
export type GroupDraft = z.input<typeof GroupDraft>;

export function draftOf(group: StaffGroup | undefined): GroupDraft {
  if (!group) return { name: '', description: '', byApproval: false, base: null };

  const { name, description, byApproval } = group;

  return { name, description, byApproval, base: group };
}

/** Keeps what this editor changed, and takes everything else from the other editor's version. */
export function mergeDraft(draft: GroupDraft, theirs: StaffGroup): GroupDraft {
  const { name, description, byApproval, base } = draft;

  return {
    name: name === base?.name ? theirs.name : name,
    description: description === base?.description ? theirs.description : description,
    byApproval: byApproval === base?.byApproval ? theirs.byApproval : byApproval,
    base: theirs,
  };
}
