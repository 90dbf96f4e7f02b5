import {
  type Block,
  limits,
  type PageChoice,
  type PageReason,
  type WrittenPage,
} from '@parish/contract';
import type { ReportProgress } from '../../../files/incoming-file';
import { Refusal } from '../../../refusal';
import { readPages } from '../../library/pdf/read-pages';
import type { PageReading } from '../page-layout/page';
import { readLayout } from '../page-layout/read-layout';
import type { IssuingParish } from '../pieces/masthead';
import { pagesToEdition } from '../pieces/to-edition';
import { withoutLogos } from './logos';
import { type AddressOfDrawing, type PrintedPage, readPage } from './read-page';

export async function readPdf(
  bytes: Buffer,
  parish: IssuingParish,
  addressOf: AddressOfDrawing,
  reportProgress: ReportProgress,
) {
  const printed = await readPages(bytes, limits.bulletinPages, async (pdfPage, total) => {
    reportProgress({ done: pdfPage.page.pageNumber - 1, total });

    return readPage(pdfPage, addressOf);
  });
  reportProgress({ done: printed.length, total: printed.length });

  const edition = editionOf(printed, parish);
  if (edition.blocks.length === 0) throw new Refusal('bad_input', 'The PDF’s pages are blank.');

  return { ...edition, added: edition.blocks.length, updated: 0, skipped: [] };
}

function editionOf(printed: PrintedPage[], parish: IssuingParish) {
  const layout = readLayout(withoutLogos(printed));
  const pieces = layout.pages.map((page) => (page.fault === 'garbled' ? [] : page.pieces));
  const asText = pagesToEdition(pieces, layout.runningHeads, parish);

  const blocks: Block[] = [];
  const pages: WrittenPage[] = [];

  for (const [index, page] of printed.entries()) {
    const { number, imageUrl } = page;
    const textBlocks = asText.blocks.filter((block) => block.page === number);
    const reason = reasonAgainstText(page, layout.pages[index], textBlocks);
    const shownAs = choiceFor(reason);
    const description = reason === 'garbled' ? '' : page.words;

    if (shownAs === 'text') blocks.push(...textBlocks);
    if (shownAs === 'picture') blocks.push({ type: 'image', imageUrl, description, page: number });

    const setAside = shownAs === 'text' ? [] : textBlocks;
    pages.push({ number, imageUrl, shownAs, reason, setAside });
  }

  return { title: asText.title, editionDate: asText.editionDate, blocks, pages };
}

function reasonAgainstText(
  page: PrintedPage,
  reading: PageReading | undefined,
  blocks: Block[],
): PageReason | undefined {
  if (page.isBlank) return 'blank';
  if (reading?.fault === 'garbled') return 'garbled';
  if (page.words === '') return page.runs.length === 0 ? 'noText' : 'garbled';
  if (page.isOnePicture) return 'onePicture';

  const hasOnlyRunningHeads = reading?.pieces.length === 0;
  if (hasOnlyRunningHeads) return 'blank';

  return reading?.fault ?? (blocks.length === 0 ? 'noText' : undefined);
}

function choiceFor(reason: PageReason | undefined): PageChoice {
  if (reason === undefined) return 'text';

  return reason === 'blank' ? 'leftOut' : 'picture';
}
