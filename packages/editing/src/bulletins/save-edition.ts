import { ApiError, type Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';
import { isSameEdition, type EditionDraft } from './edition-draft';

/**
 * Saves an editor's work. If a colleague has deleted the draft, the work becomes a new one with
 * `spareId`, which must be the same for each try so that a lost reply makes no twin.
 */
export async function saveEdition(
  api: Client,
  { id, parishId }: Bulletin,
  { title, editionDate, coverArtId, blocks, base }: EditionDraft,
  spareId: string,
): Promise<Bulletin> {
  const edition = { title, editionDate, coverArtId, blocks };

  try {
    return await api.saveBulletin(id, { ...edition, version: base.version });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;

    // A deleted draft belongs to no parish, so nobody is permitted to save it.
    const mayBeDeleted = error.code === 'not_permitted' || error.code === 'not_found';
    if (mayBeDeleted) return api.createBulletin(parishId, { ...edition, id: spareId });
    if (error.code !== 'edited_meanwhile') throw error;

    // The newer version may be this very one, if the reply to an earlier try was lost.
    const latest = await api.getBulletin(id);
    if (!isSameEdition(latest, edition)) throw error;

    return latest;
  }
}
