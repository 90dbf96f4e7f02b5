import { limits } from '@parish/contract';
import { checkMayFit, fitBlocks } from './fit-blocks';
import { usualLook } from './headings';
import { guessMasthead, type IssuingParish, withoutMasthead } from './masthead';
import { type Piece, plainLine } from './pieces';
import { toBlocks } from './to-blocks';

export function toEdition(pieces: Piece[], parish: IssuingParish) {
  checkMayFit(pieces);

  const masthead = guessMasthead(pieces, parish);
  const blocks = fitBlocks(toBlocks(withoutMasthead(pieces, masthead), usualLookOf(pieces)));

  return { title: masthead.title, editionDate: masthead.editionDate, blocks };
}

/** The same for a PDF. Each block has the number of its page. */
export function pagesToEdition(pages: Piece[][], runningHeads: string[], parish: IssuingParish) {
  const pieces = pages.flat();
  checkMayFit(pieces);

  const front = pages.find((page) => page.some(({ kind }) => kind === 'line')) ?? [];
  const onFront = guessMasthead(front, parish);
  const inHeads = guessMasthead(
    runningHeads.map((text) => plainLine(text)),
    parish,
  );
  const title = onFront.title || inHeads.title;
  const editionDate = onFront.editionDate ?? inHeads.editionDate;

  const usual = usualLookOf(pieces);
  const blocks = pages.flatMap((page, index) => {
    const body = page === front ? withoutMasthead(page, { ...onFront, title, editionDate }) : page;

    return toBlocks(body, usual).map((block) => ({ ...block, page: index + 1 }));
  });

  // A page without blocks needs room for its picture.
  return { title, editionDate, blocks: fitBlocks(blocks, limits.bulletinBlocks - pages.length) };
}

function usualLookOf(pieces: Piece[]) {
  return usualLook(pieces.filter((piece) => piece.kind === 'line'));
}
