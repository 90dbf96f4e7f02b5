import type { ArtKind } from '@parish/contract';
import starterPictures from './starter-pictures.json' with { type: 'json' };

/** A free picture on Wikimedia Commons. Its season, subject and focal point are model-labelled. */
export interface StarterPicture {
  file: string;
  commonsFile: string;
  title: string;
  artist: string;
  year?: string;
  licence: string;
  season?: string;
  subject: string;
  focalX?: number;
  focalY?: number;
}

/** A folder of pictures within a content folder. */
export interface Shelf {
  name: string;
  kind: ArtKind;
  /** The heading under which its manifest says who made a picture. */
  makerColumn: string;
  starters: StarterPicture[];
}

export const shelves: Shelf[] = [
  { name: 'art', kind: 'art', makerColumn: 'artist', starters: starterPictures.art },
  { name: 'photos', kind: 'photo', makerColumn: 'photographer', starters: starterPictures.photos },
];
