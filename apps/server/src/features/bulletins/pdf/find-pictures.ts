// Finds what a page shows beside its text. Sizes are in points.
import type { DrawnPage } from '../../library/pdf/draw-page';
import type { Shape } from '../../library/pdf/page-marks';
import { boundsOf, heightOf, widthOf } from '../page-layout/geometry';
import type { Box, Run } from '../page-layout/page';
import { areaOf, isMostlyWithin, joinBoxes, sharedArea, widened } from './boxes';
import { isBlank, patchesOf } from './page-pixels';

/** Anything shorter is a bullet or an icon, and anything thinner a rule. */
const smallestImage = { length: 36, thickness: 14 };
const smallestDrawing = { length: 40, thickness: 8 };

const stripTolerance = 1.5;

/** With more text over it than this, an image is taken for the text's background. */
const muchText = { share: 0.2, letters: 200 };

/** The least detail of a faint photograph, and of a few words that are part of an image. */
const faintDetail = { contrast: 24, patches: 12 };
const sharpDetail = { contrast: 110, patches: 60 };

const gapWithinDrawing = 24;
const marginOfDrawing = 2;

/** A short word has this many. A box, a circle or an arrow has fewer. */
const fewestDrawnPoints = 80;

/** Photographs, notices that are images, drawings, and lettering that is drawn as outlines. */
export function findPictures(page: DrawnPage, runs: Run[]): Box[] {
  const text = runs.filter((run) => run.text.trim() !== '');

  const images = joinBoxes(page.images, areStrips).filter((box) => isAtLeast(box, smallestImage));
  const photos = images.filter((image) => showsSomething(page, image, text, images));
  const shapes = page.shapes.filter(
    (shape) => !photos.some((photo) => isMostlyWithin(shape, photo)),
  );

  return joinBoxes(
    [...photos, ...findDrawings(shapes, text).filter((box) => !isBlank(page, box))],
    (one, other) => isMostlyWithin(one, other) || isMostlyWithin(other, one),
  );
}

/** Publisher and printer drivers cut an image into strips or tiles. */
function areStrips(one: Box, other: Box): boolean {
  const isLevel = (edge: keyof Box) => Math.abs(one[edge] - other[edge]) <= stripTolerance;
  const areInLine = (isLevel('left') && isLevel('right')) || (isLevel('top') && isLevel('bottom'));

  return areInLine && sharedArea(widened(one, stripTolerance), other) > 0;
}

/** False for a background or a frame: within its edges, it has no detail but what lies over it. */
function showsSomething(page: DrawnPage, image: Box, text: Run[], images: Box[]): boolean {
  const textOver = text.filter((run) => sharedArea(run, image) > 0);
  if (!textOver.some((run) => isMostlyWithin(run, image))) return !isBlank(page, image);

  const imagesOver = images.filter((other) => areaOf(other) < areaOf(image) / 2);
  const covered = [...textOver, ...imagesOver].map((box) => widened(box, 2));
  const inside = widened(image, -Math.min(widthOf(image), heightOf(image)) / 10);
  const least = hasMuchText(image, text) ? sharpDetail : faintDetail;

  const detailed = [...patchesOf(page, inside)]
    .filter(({ darkest, lightest }) => lightest - darkest >= least.contrast)
    .filter((patch) => !covered.some((box) => sharedArea(box, patch) > 0));

  return detailed.length >= least.patches;
}

function hasMuchText(box: Box, text: Run[]): boolean {
  let area = 0;
  let letters = 0;

  for (const run of text) {
    area += sharedArea(run, box);
    if (isMostlyWithin(run, box)) letters += run.text.length;
  }
  return area > areaOf(box) * muchText.share || letters > muchText.letters;
}

/** Shapes that lie close together, with no text among them, are one drawing. */
function findDrawings(shapes: Shape[], text: Run[]): Box[] {
  const holdsText = (box: Box) =>
    text.some((run) => isMostlyWithin(run, box) || isMostlyWithin(box, run));
  const marks = shapes.filter((shape) => !isPanelOrRule(shape) && !holdsText(shape));

  const drawings = joinBoxes(
    marks,
    (one, other) =>
      sharedArea(widened(one, gapWithinDrawing), other) > 0 && !holdsText(boundsOf([one, other])),
  );

  return drawings
    .filter((drawing) => isAtLeast(drawing, smallestDrawing))
    .filter((drawing) => isIntricate(marks.filter((mark) => isMostlyWithin(mark, drawing))))
    .map((drawing) => widened(drawing, marginOfDrawing));
}

/** A small plain shape may be a letter, such as I. */
function isPanelOrRule(shape: Shape): boolean {
  return isPlain(shape) && Math.max(widthOf(shape), heightOf(shape)) > 72;
}

/** It is at most a rectangle with round corners. */
function isPlain({ points }: Shape): boolean {
  return points <= 16;
}

function isIntricate(shapes: Shape[]): boolean {
  const points = shapes
    .filter((shape) => !isPlain(shape))
    .reduce((sum, shape) => sum + shape.points, 0);

  return points >= fewestDrawnPoints;
}

function isAtLeast(box: Box, { length, thickness }: typeof smallestImage): boolean {
  const sides = [widthOf(box), heightOf(box)];

  return Math.max(...sides) >= length && Math.min(...sides) >= thickness;
}
