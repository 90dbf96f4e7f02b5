import type { Occurrence, OccurrencesQuery } from '@parish/contract';
import type { Context } from '../../../context';
import { listOccurrences } from './list-occurrences';

/**
 * A merged parish's id gives the kept parish's occurrences. They carry the id that was asked for,
 * because a phone shows only those whose `parishId` is among its favorites.
 */
export async function listAsAsked(
  context: Context,
  query: OccurrencesQuery,
  parishIds: string[],
): Promise<Occurrence[]> {
  const occurrences = await listOccurrences(context, { ...query, parishIds });

  for (const occurrence of occurrences) {
    const askedId = query.parishIds[parishIds.indexOf(occurrence.parishId)];
    if (askedId) occurrence.parishId = askedId;
  }
  return occurrences;
}
