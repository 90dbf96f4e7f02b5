import { mentionsConfession } from '@parish/contract';
import type { Known } from './known-events';
import { looksLikeHome, looksPublic } from './looks-public';
import type { SourceEvent } from './source-event';

export function isPublicWorship({ fields }: SourceEvent): boolean {
  return (
    fields.category !== 'event' && looksPublic(fields.title) && !looksLikeHome(fields.location)
  );
}

export function needsApprovalAgain(
  base: SourceEvent,
  source: SourceEvent,
  { approved, shownAs }: Known,
): boolean {
  const { title, location } = source.fields;
  const isRenamed = title !== base.fields.title;
  const isMovedToHome = location !== base.fields.location && looksLikeHome(location);
  if (isPublicWorship(source) || !(isRenamed || isMovedToHome)) return false;

  const wasPublishedUnseen = !approved && base.fields.category !== 'event';
  return wasPublishedUnseen || shownAs === 'confession' || mentionsConfession(title);
}
