import { limits } from '@parish/contract';
import { shorten } from '@parish/presentation';
import { drawWithoutText } from '../../library/pdf/draw-page';
import type { PdfPage } from '../../library/pdf/read-pages';
import { findAdvertisements } from '../page-layout/advertisements';
import { withoutUnreadable } from '../page-layout/garbled';
import type { Box, Run } from '../page-layout/page';
import { areaOf, isMostlyWithin, sharedArea, widened } from './boxes';
import { cutOut, type PagePixels } from './page-pixels';

const advertisementsMarginPoints = 4;

/** A run's box is a little larger than its letters, by up to this share of their size. */
const slack = 0.15;

/** Advertisements beside an article become one picture, since their text reads as fragments. */
export async function cutOutPictures(page: PdfPage, drawn: PagePixels, runs: Run[], boxes: Box[]) {
  const advertisements = findAdvertisements(runs, boxes);
  const isAdvertised = (box: Box) => advertisements && isMostlyWithin(box, advertisements);

  const photos = boxes.filter((box) => !isAdvertised(box));
  const cuttingText = photos.filter((photo) => runs.some((run) => crossesEdge(run, photo)));
  const bare = cuttingText.length > 0 ? await drawWithoutText(page) : drawn;

  const cutouts = photos.map((box) => ({
    box,
    pixels: cutOut(cuttingText.includes(box) ? bare : drawn, box),
    description: '',
  }));

  if (advertisements) {
    const box = widened(advertisements, advertisementsMarginPoints);
    const words = advertisements.lines.map(({ text }) => withoutUnreadable(text)).join(' ');
    const description = shorten(words, limits.descriptionLength);

    cutouts.push({ box, pixels: cutOut(drawn, box), description });
  }
  return { cutouts, textLeft: runs.filter((run) => run.angle !== 0 || !isAdvertised(run)) };
}

function crossesEdge(run: Run, photo: Box): boolean {
  const letters = widened(run, -slack * run.size);
  const within = sharedArea(letters, photo);

  return within > 0 && within < areaOf(letters);
}
