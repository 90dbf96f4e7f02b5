import { randomBytes, randomUUID } from 'node:crypto';
import type { Block, Edition, PageChoice, WrittenPage } from '@parish/contract';
import type { Context } from '@parish/server/context';
import { createBulletin } from '@parish/server/features/bulletins/editions/edit-bulletins';
import { publishBulletin } from '@parish/server/features/bulletins/editions/publish-bulletin';
import {
  changeLibrary,
  saveArtwork,
  type NewArtwork,
} from '@parish/server/features/library/art/library';
import { storeImage } from '@parish/server/features/library/images/store-image';
import { noAuthor } from '@parish/stand-ins/server/no-author';
import sharp from 'sharp';

export function bulletinBuilders(context: Context) {
  /** The bytes of a JPEG that is like no other. */
  function photo({ width = 80, height = 60 } = {}) {
    const background = `#${randomBytes(3).toString('hex')}`;

    return sharp({ create: { width, height, channels: 3, background } })
      .withExif({ IFD0: { ImageDescription: randomUUID() } })
      .jpeg()
      .toBuffer();
  }

  async function artwork(fields: Partial<NewArtwork> = {}) {
    const art: NewArtwork = {
      id: randomUUID(),
      kind: 'art',
      title: 'The Annunciation',
      artist: 'Fra Angelico',
      season: 'advent',
      subject: null,
      credit: 'The Annunciation, Fra Angelico. Public domain.',
      picture: await storeImage(context, null, await photo()),
      ...fields,
    };

    await changeLibrary(context, (transaction) => saveArtwork(transaction, art));
    return { ...art, imageUrl: art.picture.url };
  }

  /** Complete, unless the fields say otherwise. */
  async function draftBulletin(parish: { id: string }, fields: Partial<Edition> = {}) {
    return createBulletin(context, noAuthor, parish.id, {
      title: 'Parish News',
      editionDate: '2027-01-10',
      coverArtId: 'coverArtId' in fields ? null : (await artwork()).id,
      blocks: [{ type: 'paragraph', text: 'Welcome to our parish.' }],
      ...fields,
    });
  }

  /** The content of an edition from a PDF, with a page for each choice. Page 2 says "News 2". */
  async function pdfPages(parish: { id: string }, ...choices: PageChoice[]) {
    const blocks: Block[] = [];
    const pages: WrittenPage[] = [];

    for (const [index, shownAs] of choices.entries()) {
      const page = index + 1;
      const { url: imageUrl } = await storeImage(context, parish.id, await photo());
      const text: Block = { type: 'paragraph', text: `News ${page}`, page };

      if (shownAs === 'text') blocks.push(text);
      if (shownAs === 'picture')
        blocks.push({ type: 'image', imageUrl, description: text.text, page });
      pages.push({ number: page, imageUrl, shownAs, setAside: shownAs === 'text' ? [] : [text] });
    }

    return { blocks, pages };
  }

  return {
    photo,
    pdfPages,
    artwork,
    draftBulletin,

    upload: async (parish: { id: string }, size?: { width: number; height: number }) =>
      storeImage(context, parish.id, await photo(size)),

    /** Really published, so that those who are members by now get its push. */
    bulletin: async (parish: { id: string }, fields: Partial<Edition> = {}) => {
      const { id } = await draftBulletin(parish, fields);
      return publishBulletin(context, noAuthor, id);
    },
  };
}
