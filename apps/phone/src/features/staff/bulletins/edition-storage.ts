import { DraftBlock, EditionDraft, type DraftStorage } from '@parish/editing';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { readOrBackUp } from '../../../data/damaged-values';
import type { Device } from '../../../device/device';

const WholeDraft = EditionDraft.extend({ copyId: z.string().optional() });

/** What has been typed since the whole draft was written. It applies to that copy alone. */
const Typing = z.object({ copyId: z.string(), title: z.string(), block: DraftBlock.optional() });

/**
 * Keeps unsaved work on the phone. Every change is written at once, but typing in the title or in one
 * block writes only those, since a whole edition can be hundreds of kilobytes.
 */
export function editionStorage(
  { storage, newId }: Device,
  key: string,
): DraftStorage<EditionDraft> {
  const typingKey = `${key}.typing`;
  let whole: { draft: EditionDraft; copyId: string } | undefined;

  function read() {
    const kept = readOrBackUp(storage, key, WholeDraft);
    if (!kept) return undefined;

    const { copyId, ...draft } = kept;
    const typing = readOrBackUp(storage, typingKey, Typing);
    if (!typing || typing.copyId !== copyId) return draft;

    const { title, block } = typing;
    const blocks = draft.blocks.map((each) => (each.key === block?.key ? block : each));

    return { ...draft, title, blocks };
  }

  function write(draft: EditionDraft) {
    const typing = whole && typingBetween(whole.draft, draft);

    if (whole && typing) {
      storage.set(typingKey, JSON.stringify({ ...typing, copyId: whole.copyId }));
    } else {
      const copyId = newId();
      storage.set(key, JSON.stringify({ ...draft, copyId }));
      storage.remove(typingKey);
      whole = { draft, copyId };
    }
  }

  function remove() {
    whole = undefined;
    storage.remove(key);
    storage.remove(typingKey);
  }

  return { read, write, remove };
}

/** Undefined if more has changed than the title and the contents of one block. */
function typingBetween(before: EditionDraft, after: EditionDraft) {
  const { title, blocks } = after;
  const keysOf = (draft: EditionDraft) => draft.blocks.map(({ key }) => key);
  const changed = blocks.filter((block, index) => block !== before.blocks[index]);

  const isOnlyTyping =
    changed.length <= 1 &&
    shallow(keysOf(before), keysOf(after)) &&
    shallow({ ...before, title, blocks }, after);

  return isOnlyTyping ? { title, block: changed[0] } : undefined;
}
