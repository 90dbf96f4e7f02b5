import type { Pixels } from '../../library/images/encode';
import type { Box } from '../page-layout/page';

export interface PagePixels extends Pixels {
  pixelsPerPoint: number;
}

/** A small square of the page, with its darkest and lightest tone, from 0 to 255. */
export interface Patch extends Box {
  darkest: number;
  lightest: number;
}

const patchPoints = 6;
const bytesPerPixel = 4;
const nearlyWhite = 245;

export function cutOut(page: PagePixels, box: Box): Pixels {
  const { left, top, right, bottom } = inPixels(page, box);
  const rows: Uint8Array[] = [];

  for (let y = top; y < bottom; y++) {
    rows.push(page.rgba.subarray(offsetOf(page, left, y), offsetOf(page, right, y)));
  }
  return { rgba: Buffer.concat(rows), width: right - left, height: bottom - top };
}

export function isBlank(page: PagePixels, box: Box): boolean {
  for (const { darkest } of patchesOf(page, box)) {
    if (darkest < nearlyWhite) return false;
  }
  return true;
}

export function isOneColour(page: PagePixels, box: Box): boolean {
  const { darkest, lightest } = patchAt(page, box);

  return lightest <= darkest;
}

export function* patchesOf(page: PagePixels, box: Box): Generator<Patch> {
  for (let top = box.top; top + patchPoints <= box.bottom; top += patchPoints) {
    for (let left = box.left; left + patchPoints <= box.right; left += patchPoints) {
      yield patchAt(page, { left, top, right: left + patchPoints, bottom: top + patchPoints });
    }
  }
}

/** Every second pixel is enough. */
function patchAt(page: PagePixels, box: Box): Patch {
  const { left, top, right, bottom } = inPixels(page, box);
  let darkest = 255;
  let lightest = 0;

  for (let y = top; y < bottom; y += 2) {
    for (let x = left; x < right; x += 2) {
      const tone = toneAt(page, offsetOf(page, x, y));

      darkest = Math.min(darkest, tone);
      lightest = Math.max(lightest, tone);
    }
  }
  return { ...box, darkest, lightest };
}

function toneAt({ rgba }: Pixels, offset: number): number {
  return ((rgba[offset] ?? 0) + (rgba[offset + 1] ?? 0) + (rgba[offset + 2] ?? 0)) / 3;
}

function inPixels({ width, height, pixelsPerPoint }: PagePixels, box: Box): Box {
  return {
    left: Math.max(0, Math.round(box.left * pixelsPerPoint)),
    top: Math.max(0, Math.round(box.top * pixelsPerPoint)),
    right: Math.min(width, Math.round(box.right * pixelsPerPoint)),
    bottom: Math.min(height, Math.round(box.bottom * pixelsPerPoint)),
  };
}

function offsetOf({ width }: Pixels, x: number, y: number): number {
  return (y * width + x) * bytesPerPixel;
}
