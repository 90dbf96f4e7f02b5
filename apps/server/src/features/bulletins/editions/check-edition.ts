import {
  type Block,
  type BulletinPart,
  type Edition,
  imageIdIn,
  missingParts,
} from '@parish/contract';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { hasArtwork } from '../../library/art/library';
import { findUsablePictures } from '../../library/images/pictures';

const partNames: Record<BulletinPart, string> = {
  title: 'a title',
  editionDate: 'an edition date',
  cover: 'a cover',
  blocks: 'at least one block with content',
};

export function checkComplete(edition: Edition): void {
  const missing = missingParts(edition).map((part) => partNames[part]);
  if (missing.length === 0) return;

  const parts = new Intl.ListFormat('en').format(missing);
  throw new Refusal('bulletin_incomplete', `A published bulletin needs ${parts}`);
}

/** An edition's columns, once its cover and pictures are known to be this parish's to use. */
export async function checkedColumns(db: Database, parishId: string, edition: Edition) {
  const { title, editionDate, coverArtId } = edition;

  if (coverArtId && !(await hasArtwork(db, coverArtId))) {
    throw new Refusal('bad_input', 'coverArtId must name a cover in the art library');
  }
  const blocks = await withPictures(db, parishId, edition.blocks);

  return { title, editionDate, coverArtId, blocks: JSON.stringify(blocks) };
}

// A picture's size and placeholder never change, so its block keeps them and reading needs no join.
async function withPictures(db: Database, parishId: string, blocks: Block[]): Promise<Block[]> {
  const ids = blocks.map(({ imageUrl = '' }) => imageIdIn(imageUrl));
  const pictures = await findUsablePictures(
    db,
    parishId,
    ids.filter((id) => id !== undefined),
  );

  return blocks.map((block, index) => {
    if (!block.imageUrl) return block;

    const picture = pictures.find(({ id }) => id === ids[index]);
    if (!picture) {
      throw new Refusal(
        'unknown_picture',
        `The photo in block ${index + 1} has been taken down, or is not this parish's. ` +
          `Choose another, or remove the block (blocks.${index}.imageUrl).`,
      );
    }

    return { ...block, imageUrl: picture.url, picture };
  });
}
