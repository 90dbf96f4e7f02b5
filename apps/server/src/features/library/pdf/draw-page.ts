import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { longestImageSide, widestImage } from '@parish/contract';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { z } from 'zod';
import { Refusal } from '../../../refusal';
import type { Pixels } from '../images/encode';
import { pdfjsFolder } from './pdfjs-files';
import { damagedPdf, type PdfPage } from './read-pages';

/** Any narrower, and the page is a strip on which nothing could be read. */
const shortestSide = 320;

// PDF.js asks for these families in place of a font that the file only names. A server may have no
// fonts of its own.
for (const family of ['sans-serif', 'serif', 'monospace']) {
  for (const style of ['Regular', 'Bold', 'Italic', 'BoldItalic']) {
    GlobalFonts.registerFromPath(
      `${pdfjsFolder('standard_fonts')}LiberationSans-${style}.ttf`,
      family,
    );
  }
}

/** A letter past Latin Extended-A, such as a Vietnamese or a Korean one. */
const letterWithNoSubstitute = /(?![\0-\u017f])\p{Letter}/u;

const LoadedFont = z.object({ missingFile: z.boolean() });

/** Upright and on white. A letter page gets 225 pixels to the inch, whichever way it lies. */
export async function drawPage({ page, text }: PdfPage): Promise<Pixels> {
  const viewport = page.getViewport({ scale: scaleFor(page) });
  const width = Math.round(viewport.width);
  const height = Math.round(viewport.height);

  if (Math.min(width, height) < shortestSide) {
    throw new Refusal('bad_input', `Page ${page.pageNumber} is too long and narrow to show.`);
  }

  const canvas = createCanvas(width, height);
  await page.render({ canvas, viewport }).promise;

  checkPictures(page);
  checkFonts({ page, text });

  return { rgba: canvas.data(), width, height };
}

function scaleFor(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });

  return Math.min(
    widestImage / Math.min(width, height),
    longestImageSide / Math.max(width, height),
  );
}

/** PDF.js keeps null for a picture that it could not decode, and leaves a gap on the page. */
function checkPictures({ objs, commonObjs }: PDFPageProxy): void {
  if ([...objs, ...commonObjs].some(([, object]) => object === null)) throw damagedPdf();
}

function checkFonts({ page, text }: PdfPage): void {
  for (const { str, fontName } of text) {
    if (!letterWithNoSubstitute.test(str) || !page.commonObjs.has(fontName)) continue;

    if (LoadedFont.safeParse(page.commonObjs.get(fontName)).data?.missingFile) {
      throw new Refusal(
        'bad_input',
        `Page ${page.pageNumber} needs a font that is not in the PDF. Save it again with its fonts embedded.`,
      );
    }
  }
}
