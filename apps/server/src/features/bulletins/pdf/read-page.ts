import type { Pixels } from '../../library/images/encode';
import { drawPage, fontOf } from '../../library/pdf/draw-page';
import { pageWords } from '../../library/pdf/page-words';
import type { PdfPage } from '../../library/pdf/read-pages';
import type { PageContent, Picture, Run } from '../page-layout/page';
import { toRuns } from '../page-layout/to-runs';
import { areaOf, isMostlyWithin } from './boxes';
import { cutOutPictures } from './cut-out-pictures';
import { findPictures } from './find-pictures';
import { isBlank, isOneColour, type PagePixels } from './page-pixels';

/** Encodes a picture, hands it on, and gives the address that will show it. */
export type AddressOfDrawing = (pixels: Pixels, words: string) => Promise<string>;

/** It holds no pixels. The `part` of each picture is its address. */
export interface PrintedPage extends PageContent {
  number: number;
  imageUrl: string;
  words: string;
  isBlank: boolean;
  /** A scan, a poster or a collage, which its text and its pictures apart would not do justice to. */
  isOnePicture: boolean;
}

const mostPictures = 40;

/** A picture that fills this much of a page, with the text over it, is the page. */
const posterShare = 0.8;

export async function readPage(
  pdfPage: PdfPage,
  addressOf: AddressOfDrawing,
): Promise<PrintedPage> {
  const { page, text } = pdfPage;
  const viewport = page.getViewport({ scale: 1 });
  const { width, height } = viewport;
  const wholePage = { left: 0, top: 0, right: width, bottom: height };

  const drawn = await drawPage(pdfPage);
  const words = pageWords(pdfPage);
  const imageUrl = await addressOf(drawn, words);

  // Fonts are known only once the page has been drawn.
  const nameOfFont = (id: string) => fontOf(page, id)?.name ?? '';
  const runs = toRuns(text, viewport, nameOfFont, drawn.letters).filter(
    (run) => !isUnseen(drawn, run),
  );
  const boxes = runs.length === 0 ? [] : findPictures(drawn, runs);

  const isScan =
    drawn.hasHiddenText && drawn.images.some((image) => isMostlyWithin(wholePage, image));
  const isPoster = boxes.some((box) => areaOf(box) > areaOf(wholePage) * posterShare);
  const isOnePicture = isScan || isPoster || boxes.length > mostPictures;

  const { cutouts, textLeft } = isOnePicture
    ? { cutouts: [], textLeft: runs }
    : await cutOutPictures(pdfPage, drawn, runs, boxes);

  const pictures: Picture[] = [];
  for (const { box, pixels, description } of cutouts) {
    pictures.push({ ...box, description, part: await addressOf(pixels, description) });
  }

  return {
    number: page.pageNumber,
    width,
    height,
    runs: textLeft,
    pictures,
    imageUrl,
    words,
    isBlank: isBlank(drawn, wholePage),
    isOnePicture,
  };
}

/** Such as last week's notice, which is still in the file under a white box. */
function isUnseen(page: PagePixels, run: Run): boolean {
  return /[\p{Letter}\d]/u.test(run.text) && isOneColour(page, run);
}
