import { Artworks, Flyer, imageWidthFor, Picture, type ArtKind } from '@parish/contract';
import { path } from './path';
import type { Send } from './send';

// Enough for a photo on the signal in a parish hall.
const uploadMilliseconds = 120_000;

export function imageRequests(send: Send, baseUrl: string) {
  return {
    /** Where to load a picture that is shown this many physical pixels wide. It sends nothing. */
    pictureUrl: (picture: Pick<Picture, 'url'>, pixels: number) =>
      `${baseUrl.replace(/\/$/, '')}${picture.url}?width=${imageWidthFor(pixels)}`,

    listArt: (searchParams: { kind?: ArtKind } = {}) => send('/v1/art', Artworks, { searchParams }),

    /** Takes the bytes of a JPEG, PNG, WebP or GIF file. */
    uploadImage: (parishId: string, bytes: Uint8Array<ArrayBuffer>) =>
      send(path`/v1/parishes/${parishId}/images`, Picture, uploading(bytes)),

    /** Takes the bytes of a PDF or of a picture. */
    uploadFlyer: (parishId: string, bytes: Uint8Array<ArrayBuffer>) =>
      send(path`/v1/parishes/${parishId}/flyers`, Flyer, uploading(bytes)),
  };
}

function uploading(bytes: Uint8Array<ArrayBuffer>) {
  return {
    method: 'post',
    body: bytes,
    headers: { 'content-type': 'application/octet-stream' },
    timeout: uploadMilliseconds,
    totalTimeout: uploadMilliseconds,
  };
}
