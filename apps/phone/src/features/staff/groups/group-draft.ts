import { groupKindFields, groupKindOf, StaffGroup } from '@parish/contract';
import { z } from 'zod';

export const GroupDraft = z.object({
  name: z.string(),
  description: z.string(),
  byApproval: z.boolean(),
  isPrivate: z.boolean().optional(),
  email: z.string().nullable().default(null),
  /** The group as it was when the editing began, or null for a new one. */
  base: StaffGroup.nullable(),
});
export type GroupDraft = z.input<typeof GroupDraft>;

export function draftOf(group: StaffGroup | undefined): GroupDraft {
  if (!group)
    return { name: '', description: '', email: null, ...groupKindFields('open'), base: null };

  const { name, description, byApproval, isPrivate, email } = group;

  return { name, description, byApproval, isPrivate, email, base: group };
}

/** Keeps what this editor changed, and takes everything else from the other editor's version. */
export function mergeDraft(draft: GroupDraft, theirs: StaffGroup): GroupDraft {
  const { name, description, email, base } = draft;
  const isKindUnchanged = base !== null && groupKindOf(draft) === groupKindOf(base);

  return {
    name: name === base?.name ? theirs.name : name,
    description: description === base?.description ? theirs.description : description,
    email: email === base?.email ? theirs.email : email,
    ...groupKindFields(groupKindOf(isKindUnchanged ? theirs : draft)),
    base: theirs,
  };
}
