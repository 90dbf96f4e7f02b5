import { seasons } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { ArtQuery, Artwork } from '../art';
import { Id, requiredText } from '../fields';
import { limits } from '../limits';

export const EditableArtwork = Artwork.extend({ ...ArtQuery.shape, version: z.number().int() });
export type EditableArtwork = z.infer<typeof EditableArtwork>;

export const ArtworkEdit = ArtQuery.extend({
  title: requiredText(limits.titleLength),
  artist: requiredText(limits.titleLength),
  credit: requiredText(limits.descriptionLength),
  season: z.enum(seasons).nullable(),
  subject: z.string().trim().max(limits.descriptionLength),
  /** A picture that was uploaded to the library. */
  imageId: Id,
  focalX: z.number().min(0).max(1),
  focalY: z.number().min(0).max(1),
  /** The version that was edited, or 0 for a new artwork. One that is out of date is refused. */
  version: z.int32(),
});
export type ArtworkEdit = z.infer<typeof ArtworkEdit>;

/** The edit that would leave an artwork as it is. */
export function editOfArtwork(artwork: EditableArtwork): ArtworkEdit {
  const { kind, title, artist, credit, picture, version } = artwork;

  return {
    kind,
    title,
    artist,
    credit,
    season: seasons.find((season) => season === artwork.season) ?? null,
    subject: artwork.subject ?? '',
    imageId: picture.id,
    focalX: picture.focalX,
    focalY: picture.focalY,
    version,
  };
}
