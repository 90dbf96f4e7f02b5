import { type Block, limits, type PageChoice, type WrittenPage } from '@parish/contract';
import type { ReportProgress } from '../../../files/incoming-file';
import { Refusal } from '../../../refusal';
import { readPages } from '../../library/pdf/read-pages';
import type { PageReading } from '../page-layout/page';
import { readLayout } from '../page-layout/read-layout';
import type { Publisher } from '../pieces/masthead';
import { pagesToEdition } from '../pieces/to-edition';
import { withoutLogos } from './logos';
import { type AddressOfDrawing, type PrintedPage, readPage } from './read-page';

export async function readPdf(
  bytes: Buffer,
  publisher: Publisher,
  addressOf: AddressOfDrawing,
  reportProgress: ReportProgress,
) {
  const printed = await readPages(bytes, limits.bulletinPages, async (pdfPage, total) => {
    reportProgress({ done: pdfPage.page.pageNumber - 1, total });

    return readPage(pdfPage, addressOf);
  });
  reportProgress({ done: printed.length, total: printed.length });

  const edition = editionOf(printed, publisher);
  if (edition.blocks.length === 0) throw new Refusal('bad_input', 'The PDF’s pages are blank.');

  return { ...edition, added: edition.blocks.length, updated: 0, skipped: [] };
}

function editionOf(printed: PrintedPage[], publisher: Publisher) {
  const layout = readLayout(withoutLogos(printed));
  const pieces = layout.pages.map((page) => (page.fault === 'garbled' ? [] : page.pieces));
  const asText = pagesToEdition(pieces, layout.runningHeads, publisher);

  const blocks: Block[] = [];
  const pages: WrittenPage[] = [];

  for (const [index, page] of printed.entries()) {
    const { number, imageUrl } = page;
    const textBlocks = asText.blocks.filter((block) => block.page === number);
    const shownAs = bestChoice(page, layout.pages[index], textBlocks);

    if (shownAs === 'text') blocks.push(...textBlocks);
    if (shownAs === 'picture')
      blocks.push({ type: 'image', imageUrl, description: page.words, page: number });

    pages.push({ number, imageUrl, shownAs, setAside: shownAs === 'text' ? [] : textBlocks });
  }

  return { title: asText.title, editionDate: asText.editionDate, blocks, pages };
}

function bestChoice(
  page: PrintedPage,
  reading: PageReading | undefined,
  blocks: Block[],
): PageChoice {
  if (page.isBlank) return 'leftOut';
  if (page.isOnePicture || page.words === '' || reading?.fault === 'garbled') return 'picture';

  const hasOnlyRunningHeads = reading?.pieces.length === 0;
  if (hasOnlyRunningHeads) return 'leftOut';

  return reading?.fault || blocks.length === 0 ? 'picture' : 'text';
}
