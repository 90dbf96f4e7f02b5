import type { Bulletin, ParishSummary } from '@parish/contract';
import { useState } from 'react';
import type { DraftStorage } from '../draft-storage';
import type { EditionDraft } from './edition-draft';
import { isNotFound } from './find-edition';

interface Options {
  id: string;
  parish: ParishSummary;
  query: { data: Bulletin | undefined; error: Error | null };
  storage: DraftStorage<EditionDraft>;
}

/** The parish's own edition, or what unsaved work remembers of a draft that has been deleted. */
export function useEditionToOpen({ id, parish, query, storage }: Options) {
  const [remembered] = useState(() => rememberedDraft(id, parish, storage.read()));
  const isDeleted = isNotFound(query.error);

  // A query with no data forgets its error while it fetches again, which must not close the editor.
  const [wasDeleted, setWasDeleted] = useState(false);
  if (isDeleted && !wasDeleted) setWasDeleted(true);

  const fetched = query.data?.parishId === parish.id ? query.data : undefined;

  return { bulletin: fetched ?? (wasDeleted ? remembered : undefined), isDeleted: wasDeleted };
}

function rememberedDraft(
  id: string,
  parish: ParishSummary,
  kept: EditionDraft | undefined,
): Bulletin | undefined {
  if (kept?.parishId !== parish.id) return undefined;

  return {
    ...kept.base,
    id,
    parishId: parish.id,
    parishName: parish.name,
    cover: null,
    status: 'draft',
    publishedAt: null,
    announced: false,
    schedule: null,
    emailId: null,
    updatedAt: new Date(0).toISOString(),
  };
}
