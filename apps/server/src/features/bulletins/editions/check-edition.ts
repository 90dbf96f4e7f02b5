import {
  type Block,
  type BulletinPage,
  type BulletinPart,
  type Edition,
  imageIdIn,
  missingParts,
  type Picture,
  type WrittenPage,
} from '@parish/contract';
import type { Database } from '../../../db/database';
import { Refusal } from '../../../refusal';
import { hasArtwork } from '../../library/art/library';
import { findUsablePictures } from '../../library/images/pictures';

type PictureAt = (imageUrl: string) => Picture | undefined;

const partNames: Record<BulletinPart, string> = {
  title: 'a title',
  editionDate: 'an edition date',
  cover: 'a cover',
  blocks: 'at least one block with content',
  week: 'its schedules filled for its own date',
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
    throw new Refusal('bad_input', 'The cover must be a picture in the art library');
  }

  const pictures = await findUsablePictures(db, parishId, pictureIdsOf(edition));
  const picturesById = new Map(pictures.map((picture) => [picture.id, picture]));
  const pictureAt: PictureAt = (imageUrl) => picturesById.get(imageIdIn(imageUrl) ?? '');

  const blocks = edition.blocks.map((block) => withPicture(block, pictureAt));
  checkPictures(blocks);
  const pages = (edition.pages ?? []).flatMap((page) => pageWithPictures(page, pictureAt) ?? []);

  return {
    title,
    editionDate,
    coverArtId,
    blocks: JSON.stringify(blocks),
    pages: JSON.stringify(pages),
  };
}

/** Those of its blocks, of its pages, and of what its pages have set aside. */
export function pictureIdsOf({ blocks, pages = [] }: Edition): string[] {
  const setAside = pages.flatMap((page) => page.setAside);

  return [...blocks, ...pages, ...setAside].flatMap(
    ({ imageUrl = '' }) => imageIdIn(imageUrl) ?? [],
  );
}

// A picture's size and placeholder never change, so its block keeps them and reading needs no join.
function withPicture(block: Block, pictureAt: PictureAt): Block {
  if (!block.imageUrl) return block;

  const picture = pictureAt(block.imageUrl);
  return { ...block, imageUrl: picture?.url ?? block.imageUrl, picture };
}

/** A picture that has been taken down is dropped, since no editor offers a way to replace it here. */
function pageWithPictures(page: WrittenPage, pictureAt: PictureAt): BulletinPage | undefined {
  const picture = pictureAt(page.imageUrl);
  const setAside = page.setAside
    .map((block) => withPicture(block, pictureAt))
    .filter((block) => !lacksPicture(block));

  return picture && { ...page, imageUrl: picture.url, picture, setAside };
}

function checkPictures(blocks: Block[]): void {
  const index = blocks.findIndex(lacksPicture);
  if (index === -1) return;

  throw new Refusal(
    'unknown_picture',
    `The photo in block ${index + 1} has been taken down, or is not this parish's. ` +
      'Choose another, or remove the block.',
  );
}

function lacksPicture({ imageUrl, picture }: Block): boolean {
  return Boolean(imageUrl) && !picture;
}
