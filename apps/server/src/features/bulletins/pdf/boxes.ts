import { boundsOf, heightOf, sharedHeight, sharedWidth, widthOf } from '../page-layout/geometry';
import type { Box } from '../page-layout/page';

export function areaOf(box: Box): number {
  return widthOf(box) * heightOf(box);
}

export function sharedArea(one: Box, other: Box): number {
  return Math.max(0, sharedWidth(one, other)) * Math.max(0, sharedHeight(one, other));
}

export function isMostlyWithin(inner: Box, outer: Box): boolean {
  return sharedArea(inner, outer) > areaOf(inner) / 2;
}

export function widened({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

/** Joins boxes until no two belong together. */
export function joinBoxes(boxes: Box[], belongTogether: (one: Box, other: Box) => boolean): Box[] {
  const joined = new Set<Box>();

  function add(box: Box) {
    const partner = [...joined].findLast((other) => belongTogether(box, other));

    if (partner) {
      joined.delete(partner);
      add(boundsOf([box, partner]));
    } else {
      joined.add(box);
    }
  }

  for (const box of boxes) add(box);
  return [...joined];
}
