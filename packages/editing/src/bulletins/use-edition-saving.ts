import type { Client } from '@parish/client';
import {
  missingParts,
  NewBulletin,
  type Block,
  type Bulletin,
  type BulletinPart,
} from '@parish/contract';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isClash } from '../is-clash';
import { afterSave, hasChanges, withTry, type EditionDraft } from './edition-draft';
import type { OpenEdition } from './edition-store';
import { publishEdition, type PublishingChoice } from './publishing';
import { saveEdition, type EditionSave } from './save-edition';

export type SaveIntent = 'save' | 'publish';

/** A part that is missing, a photo block with no photo, or a field that breaks its rule. */
export type EditionProblem = BulletinPart | 'photo' | 'invalid';

/** An edition cannot be saved while a mutation with this key runs. */
export const photoUploadKey = ['photo-upload'];

interface Options {
  api: Client;
  newId: () => string;
  /** Resolves to undefined if the user backs out. */
  confirmPublishing: () => Promise<PublishingChoice | undefined>;
  /** Puts the server's copy in the app's cache. The store merges a colleague's as it arrives. */
  showAsSaved: (saved: Bulletin) => void;
  /** Fetches the edition again. */
  reload: () => Promise<unknown>;
  /** Called if the editor is still open. `saved` has another id if the draft was deleted. */
  onDone: (saved: Bulletin, intent: SaveIntent) => void;
}

export function useEditionSaving(
  { bulletin, store }: OpenEdition,
  { api, newId, confirmPublishing, showAsSaved, reload, onDone }: Options,
) {
  const isChanged = useStore(store, hasChanges);
  const isMerged = useStore(store, (draft) => draft.isMerged);
  const isSendingPhoto = useIsMutating({ mutationKey: photoUploadKey }) > 0;
  const [refusedIntent, setRefusedIntent] = useState<SaveIntent>();
  const problems = useStore(
    store,
    useShallow((draft) => (refusedIntent ? problemsOf(draft, bulletin, refusedIntent) : [])),
  );

  async function save(): Promise<EditionSave> {
    const sent = withTry(store.getState(), newId);
    store.setState(sent);

    const { isSaved, latest } = await saveEdition(api, bulletin, sent);
    const { base } = store.getState();
    const hasMergedLater = latest.id === bulletin.id && base.version > latest.version;
    if (isSaved && !hasMergedLater) store.setState((draft) => afterSave(draft, sent, latest));

    showAsSaved(latest);
    return { isSaved, latest };
  }

  async function publish(saved: Bulletin, choice: PublishingChoice): Promise<EditionSave> {
    const latest = await publishEdition(api, saved, choice);

    showAsSaved(latest);
    return { isSaved: true, latest };
  }

  const saving = useMutation({
    async mutationFn({ choice }: { intent: SaveIntent; choice?: PublishingChoice }) {
      const outcome = await save();
      const isSameDraft = outcome.isSaved && outcome.latest.id === bulletin.id;

      return choice && isSameDraft ? publish(outcome.latest, choice) : outcome;
    },
    // A request that failed may still have been carried out.
    onError: () => void reload(),
  });

  async function attempt(intent: SaveIntent) {
    const hasProblems = problemsOf(store.getState(), bulletin, intent).length > 0;
    setRefusedIntent(hasProblems ? intent : undefined);
    if (saving.isPending || hasProblems) return;

    const choice = intent === 'publish' ? await confirmPublishing() : undefined;
    if (intent === 'publish' && !choice) return;

    saving.mutate(
      { intent, choice },
      { onSuccess: ({ isSaved, latest }) => isSaved && onDone(latest, intent) },
    );
  }

  return {
    attempt,
    problems,
    pendingIntent: saving.isPending ? saving.variables.intent : undefined,
    isSendingPhoto,
    isChanged,
    isMerged,
    /** True if nothing was done because the editor was out of date, which it no longer is. */
    wasOutOfDate: saving.data?.isSaved === false && !isMerged,
    // An editor has its own notice for a clash that was merged.
    error: isMerged && isClash(saving.error) ? null : saving.error,
  };
}

function problemsOf(draft: EditionDraft, { status, schedule }: Bulletin, intent: SaveIntent) {
  const problems: EditionProblem[] = [];

  if (intent === 'publish' || status === 'published' || schedule) {
    problems.push(...missingParts(draft));
    if (draft.blocks.some(lacksPhoto)) problems.push('photo');
  }
  if (!NewBulletin.safeParse(draft).success) problems.push('invalid');

  return problems;
}

export function lacksPhoto({ type, imageUrl }: Block): boolean {
  return type === 'image' && !imageUrl;
}
