import {
  getDocument,
  PasswordException,
  type PDFDocumentProxy,
  type PDFPageProxy,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextItem } from 'pdfjs-dist/types/src/display/api';
import { Refusal } from '../../../refusal';
import { pdfjsFolder } from './pdfjs-files';

export interface PdfPage {
  page: PDFPageProxy;
  /** In the file's own order, which need not be the order of reading. */
  text: TextItem[];
}

/** A whole file ends with "%%EOF", but some programs add a little after it. */
const tailLength = 4_096;

/** PDF.js gives these names to every fault that it finds in a file. */
const damageNames = ['InvalidPDFException', 'UnknownErrorException'];

/** Hands `readPage` one page at a time, and frees each before the next. For a reader process. */
export async function readPages<Result>(
  bytes: Buffer,
  mostPages: number,
  readPage: (page: PdfPage, pageCount: number) => Promise<Result>,
): Promise<Result[]> {
  // PDF.js would open what is left of a download that broke off.
  if (!bytes.subarray(-tailLength).includes('%%EOF')) throw damagedPdf();

  // Drawing never reports a broken page, so a first pass reads only the text, and strictly.
  await withDocument(bytes, { stopAtErrors: true }, (document) => {
    checkLength(document, mostPages);

    return mapPages(document, () => Promise.resolve());
  });

  return withDocument(bytes, { stopAtErrors: false }, (document) => mapPages(document, readPage));
}

export function damagedPdf(): Refusal {
  return new Refusal('bad_input', 'The PDF is damaged. Save or download it again.');
}

function checkLength({ numPages }: PDFDocumentProxy, mostPages: number): void {
  if (numPages === 0) throw damagedPdf();

  if (numPages > mostPages) {
    throw new Refusal(
      'too_large',
      `The PDF has ${numPages} pages, and can have ${mostPages} at most.`,
    );
  }
}

async function withDocument<Result>(
  bytes: Buffer,
  { stopAtErrors }: { stopAtErrors: boolean },
  read: (document: PDFDocumentProxy) => Promise<Result>,
): Promise<Result> {
  const loading = getDocument({
    // A copy, since PDF.js takes over the memory that it is given.
    data: new Uint8Array(bytes),
    stopAtErrors,
    // A font's name tells whether it is bold.
    fontExtraProperties: true,
    cMapUrl: pdfjsFolder('cmaps'),
    standardFontDataUrl: pdfjsFolder('standard_fonts'),
    wasmUrl: pdfjsFolder('wasm'),
    // Its warnings would go to the server's log, and can quote the file.
    verbosity: VerbosityLevel.ERRORS,
  });

  try {
    return await read(await loading.promise);
  } catch (error) {
    if (error instanceof PasswordException) {
      throw new Refusal('bad_input', 'The PDF needs a password. Save a copy without one.');
    }
    throw error instanceof Error && damageNames.includes(error.name) ? damagedPdf() : error;
  } finally {
    await loading.destroy();
  }
}

async function mapPages<Result>(
  document: PDFDocumentProxy,
  readPage: (page: PdfPage, pageCount: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];

  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent();
    const text = items.filter((item) => 'str' in item);

    results.push(await readPage({ page, text }, document.numPages));
    // Fonts stay with the document, since the next page has the same ones.
    page.cleanup();
  }
  return results;
}
