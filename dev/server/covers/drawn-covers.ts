import type { Season } from '@parish/liturgy/vocabulary';
import type { Context } from '@parish/server/context';
import {
  changeLibrary,
  saveArtwork,
  type NewArtwork,
} from '@parish/server/features/library/art/library';
import { storeImage } from '@parish/server/features/library/images/store-image';
import sharp from 'sharp';
import { emblems } from './emblems';
import { roseWindow, type Glass } from './rose-window';

const gilt = '#e9c877';

const covers: Record<Season, { title: string; emblem: string; glass: Glass }> = {
  advent: {
    title: 'Four Candles',
    emblem: emblems.candles,
    glass: { wall: '#1d1340', deep: '#45308c', bright: '#9a82e0', accent: '#d9779f', gilt },
  },
  christmas: {
    title: 'The Star of Bethlehem',
    emblem: emblems.star,
    glass: {
      wall: '#fbf5e6',
      deep: '#efd9a0',
      bright: '#ffffff',
      accent: '#a82a32',
      gilt: '#a67a1f',
    },
  },
  lent: {
    title: 'The Cross',
    emblem: emblems.cross,
    glass: { wall: '#26112b', deep: '#572560', bright: '#a069a8', accent: '#6f6577', gilt },
  },
  triduum: {
    title: 'Calvary',
    emblem: emblems.calvary,
    glass: { wall: '#2e090d', deep: '#821722', bright: '#dc5546', accent: '#4a1230', gilt },
  },
  easter: {
    title: 'The Rising Sun',
    emblem: emblems.sun,
    glass: {
      wall: '#fffbef',
      deep: '#f7d470',
      bright: '#fffef8',
      accent: '#78b0d6',
      gilt: '#a67a1f',
    },
  },
  ordinary: {
    title: 'The Chalice and Host',
    emblem: emblems.chalice,
    glass: { wall: '#0b271c', deep: '#1c6141', bright: '#72bd83', accent: '#b9762b', gilt },
  },
};

/** A cover for each season, for a library that has no paintings. */
export async function loadDrawnCovers(context: Context): Promise<void> {
  const loading = Object.entries(covers).map(async ([season, { title, emblem, glass }]) => {
    const svg = Buffer.from(roseWindow(glass, emblem));
    const png = await sharp(svg).png({ compressionLevel: 1 }).toBuffer();
    const picture = await storeImage(context, null, png);

    const cover: NewArtwork = {
      id: `drawn-${season}`,
      kind: 'art',
      title,
      artist: 'The publisher',
      season,
      subject: null,
      credit: `${title}, a rose window drawn for this app.`,
      picture: { ...picture, focalX: 0.5, focalY: 0.5 },
    };
    await changeLibrary(context, (transaction) => saveArtwork(transaction, cover));
  });

  await Promise.all(loading);
}
