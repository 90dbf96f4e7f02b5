// Where things were drawn on a page, from what PDF.js records while it draws.
import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFOperatorList } from 'pdfjs-dist/types/src/display/api';
import { z } from 'zod';

/** In points, from the top left corner of the page as it is shown. */
interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Shape extends Box {
  /** About how many points its outline has: 4 for a rectangle, and 20 or more for most letters. */
  points: number;
}

export interface PageMarks {
  /** As far as each is seen, after clipping. */
  images: Box[];
  shapes: Shape[];
  /** The letters as they were drawn, with no spaces but the file's own. */
  letters: string;
  /** A scanner lays the text that it has recognized over the scan, unseen. */
  hasHiddenText: boolean;
}

interface Operation {
  operator: number;
  box: Box;
  points: number;
}

type Edge = (index: number) => number;

// PDF.js declares no types for these. Their coordinates are fractions of the page.
const ImageCorners = z.custom<ArrayLike<number>>();
const Bounds = z.custom<
  Record<'minX' | 'minY' | 'maxX' | 'maxY', Edge> & { isEmpty: (index: number) => boolean }
>();
const PathArguments = z.custom<[paint: number, path: [ArrayLike<number> | null]]>();
const TextArguments = z.custom<[glyphsAndGaps: ({ unicode: string } | number)[]]>();
const TextMode = z.tuple([z.number()]);

const invisibleTextMode = 3;
const numbersPerPoint = 3;

/** PDF.js rounds bounds outwards to this, and adds one more at the right and the bottom. */
const boundsStep = 1 / 256;

/** A picture in one colour, which is how some programs save lettering. */
const stencils = [
  OPS.paintImageMaskXObject,
  OPS.paintImageMaskXObjectGroup,
  OPS.paintImageMaskXObjectRepeat,
];

/** PDF.js draws a row of small or equal images as one, and leaves those out of its images. */
const imageGroups = [OPS.paintImageXObjectRepeat, OPS.paintInlineImageXObjectGroup];

/** For a page that was drawn with `recordImages` and `recordOperations`. */
export function marksOf(page: PDFPageProxy, operators: PDFOperatorList): PageMarks {
  const operations = operationsOf(page, operators);
  const groups = operations.filter(({ operator }) => imageGroups.includes(operator));
  const shapes = operations.filter(({ points }) => points > 0);

  const hasHiddenText = operators.fnArray.some(
    (operator, index) =>
      operator === OPS.setTextRenderingMode &&
      TextMode.parse(operators.argsArray[index])[0] === invisibleTextMode,
  );

  return {
    images: [...imagesOf(page), ...groups.map(({ box }) => box)],
    shapes: shapes.map(({ box, points }) => ({ ...box, points })),
    letters: lettersOf(operators),
    hasHiddenText,
  };
}

function lettersOf({ fnArray, argsArray }: PDFOperatorList): string {
  return fnArray
    .flatMap((operator, index) =>
      operator === OPS.showText ? TextArguments.parse(argsArray[index])[0] : [],
    )
    .map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode))
    .join('');
}

function imagesOf(page: PDFPageProxy): Box[] {
  const { width, height } = page.getViewport({ scale: 1 });
  const corners = Array.from(ImageCorners.parse(page.imageCoordinates));
  const boxes: Box[] = [];

  // Each image has one corner and then its two neighbours.
  for (let start = 0; start < corners.length; start += 6) {
    const [x = 0, y = 0, x1 = 0, y1 = 0, x2 = 0, y2 = 0] = corners.slice(start, start + 6);
    const across = [x, x1, x2, x1 + x2 - x];
    const down = [y, y1, y2, y1 + y2 - y];

    boxes.push({
      left: Math.max(0, Math.min(...across)) * width,
      top: Math.max(0, Math.min(...down)) * height,
      right: Math.min(1, Math.max(...across)) * width,
      bottom: Math.min(1, Math.max(...down)) * height,
    });
  }
  return boxes.filter(({ left, top, right, bottom }) => left < right && top < bottom);
}

function operationsOf(page: PDFPageProxy, { fnArray, argsArray }: PDFOperatorList): Operation[] {
  const { width, height } = page.getViewport({ scale: 1 });
  const bounds = Bounds.parse(page.recordedBBoxes);
  const operations: Operation[] = [];

  for (const [index, operator] of fnArray.entries()) {
    if (bounds.isEmpty(index)) continue;

    const box = {
      left: bounds.minX(index) * width,
      top: bounds.minY(index) * height,
      right: (bounds.maxX(index) - boundsStep) * width,
      bottom: (bounds.maxY(index) - boundsStep) * height,
    };
    operations.push({ operator, box, points: pointsDrawnBy(operator, argsArray[index]) });
  }
  return operations;
}

function pointsDrawnBy(operator: number, args: unknown): number {
  if (stencils.includes(operator)) return Infinity;
  if (operator !== OPS.constructPath) return 0;

  const [paint, [path]] = PathArguments.parse(args);
  const onlyClips = paint === OPS.endPath;

  return onlyClips || !path ? 0 : path.length / numbersPerPoint;
}
