import { ApiError, type Client } from '@parish/client';
import type { Bulletin } from '@parish/contract';

type EditionIds = Pick<Bulletin, 'id' | 'parishId'>;

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

/** Undefined if the parish has no such edition. */
export async function findEdition(api: Client, { id, parishId }: EditionIds) {
  try {
    return await api.getStaffBulletin(parishId, id);
  } catch (error) {
    if (isNotFound(error)) return undefined;
    throw error;
  }
}

/**
 * For a request that failed, but was perhaps carried out before its reply was lost. Resolves to the
 * edition if that shows the work as done, and otherwise throws the request's error.
 */
export async function recoverLostReply(
  api: Client,
  ids: EditionIds,
  error: unknown,
  isDone: (latest: Bulletin) => boolean,
): Promise<Bulletin> {
  const latest = await findEdition(api, ids);
  if (latest && isDone(latest)) return latest;

  throw error;
}
