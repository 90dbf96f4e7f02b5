import { ApiError, type Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { findOwnVersion, writtenOf, type EditionDraft } from './edition-draft';
import { findEdition } from './find-edition';
import { stageOf } from './publishing';

export interface EditionSave {
  /** False if the edition's words or stage are not as the editor last knew them. */
  isSaved: boolean;
  /** What the server holds now. */
  latest: Bulletin;
}

// A deleted draft belongs to no parish, so nobody is permitted to save it.
const changedOrDeleted = ['edited_meanwhile', 'not_permitted', 'not_found'];

/** Saves an editor's work. If the draft has been deleted, the work becomes a new one. */
export async function saveEdition(
  api: Client,
  known: Bulletin,
  draft: EditionDraft & { spareId: string },
): Promise<EditionSave> {
  const { id, parishId } = known;

  async function saveOver(target: { id: string; version: number }) {
    const edit = { ...writtenOf(draft), version: target.version };

    return { isSaved: true, latest: await api.saveBulletin(target.id, edit) };
  }

  async function saveAsNew() {
    // An earlier try may have made the new draft, and a colleague may since have taken it up.
    const spare = await findEdition(api, { id: draft.spareId, parishId });
    if (spare?.status === 'draft' && findOwnVersion(draft, spare)) return saveOver(spare);

    const edition = { ...writtenOf(draft), id: spare ? undefined : draft.spareId };
    return { isSaved: true, latest: await api.createBulletin(parishId, edition) };
  }

  try {
    return await saveOver({ id, version: draft.base.version });
  } catch (error) {
    if (!(error instanceof ApiError && changedOrDeleted.includes(error.code))) throw error;
  }

  const latest = await findEdition(api, { id, parishId });
  if (!latest) return saveAsNew();

  // The newer version may be this editor's own, if a reply was lost.
  const isAsKnown = stageOf(latest) === stageOf(known) && findOwnVersion(draft, latest);
  return isAsKnown ? saveOver(latest) : { isSaved: false, latest };
}
