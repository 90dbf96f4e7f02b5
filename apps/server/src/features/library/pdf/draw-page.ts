import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { longestImageSide } from '@parish/contract';
import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList, RenderParameters } from 'pdfjs-dist/types/src/display/api';
import { z } from 'zod';
import { Refusal } from '../../../refusal';
import type { Pixels } from '../images/encode';
import { marksOf, type PageMarks } from './page-marks';
import { pdfjsFolder } from './pdfjs-files';
import { damagedPdf, type PdfPage } from './read-pages';

export interface DrawnPage extends Pixels, PageMarks {
  pixelsPerPoint: number;
}

/** A letter page gets 188 pixels to the inch, whichever way it lies, which is enough for small print. */
const usualSide = 1_600;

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

const LoadedFont = z.object({ name: z.string().optional(), missingFile: z.boolean().optional() });

/** Upright and on white. */
export async function drawPage({ page, text }: PdfPage): Promise<DrawnPage> {
  let operators: PDFOperatorList = { fnArray: [], argsArray: [] };

  const pixels = await render(page, {
    recordImages: true,
    recordOperations: true,
    // `getOperatorList` would decode the page's images again, and number its operators differently.
    operationsFilter(_index, drawnOperators) {
      operators = drawnOperators;
      return true;
    },
  });

  checkPictures(page);
  checkFonts({ page, text });

  return { ...pixels, ...marksOf(page, operators) };
}

export function drawWithoutText({ page }: PdfPage) {
  return render(page, {
    operationsFilter: (index, { fnArray }) => fnArray[index] !== OPS.showText,
  });
}

async function render(page: PDFPageProxy, options: Omit<RenderParameters, 'canvas' | 'viewport'>) {
  const viewport = page.getViewport({ scale: scaleFor(page) });
  const width = Math.round(viewport.width);
  const height = Math.round(viewport.height);

  if (Math.min(width, height) < shortestSide) {
    throw new Refusal('bad_input', `Page ${page.pageNumber} is too long and narrow to show.`);
  }

  const canvas = createCanvas(width, height);
  await page.render({ ...options, canvas, viewport }).promise;

  const rgba = canvas.data();
  // This frees the canvas's memory without waiting for the garbage collector.
  canvas.width = 1;

  return { rgba, width, height, pixelsPerPoint: viewport.scale };
}

/** By the `fontName` of a piece of text, once its page has been drawn. */
export function fontOf({ commonObjs }: PDFPageProxy, fontName: string) {
  return commonObjs.has(fontName) ? LoadedFont.safeParse(commonObjs.get(fontName)).data : undefined;
}

function scaleFor(page: PDFPageProxy): number {
  const { width, height } = page.getViewport({ scale: 1 });

  return Math.min(usualSide / Math.min(width, height), longestImageSide / Math.max(width, height));
}

/** PDF.js keeps null for a picture that it could not decode, and leaves a gap on the page. */
function checkPictures({ objs, commonObjs }: PDFPageProxy): void {
  if ([...objs, ...commonObjs].some(([, object]) => object === null)) throw damagedPdf();
}

function checkFonts({ page, text }: PdfPage): void {
  for (const { str, fontName } of text) {
    if (letterWithNoSubstitute.test(str) && fontOf(page, fontName)?.missingFile) {
      throw new Refusal(
        'bad_input',
        `Page ${page.pageNumber} needs a font that is not in the PDF. Save it again with its fonts embedded.`,
      );
    }
  }
}
