import type { ArtKind } from '@parish/contract';

export const kindNames: Record<ArtKind, string> = { art: 'painting', photo: 'photo' };
