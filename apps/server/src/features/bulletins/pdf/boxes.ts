import type { Box } from '../page-layout/page';

export function widthOf({ left, right }: Box): number {
  return right - left;
}

export function heightOf({ top, bottom }: Box): number {
  return bottom - top;
}

export function areaOf(box: Box): number {
  return widthOf(box) * heightOf(box);
}

export function sharedArea(one: Box, other: Box): number {
  const width = Math.min(one.right, other.right) - Math.max(one.left, other.left);
  const height = Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);

  return Math.max(0, width) * Math.max(0, height);
}

export function isMostlyWithin(inner: Box, outer: Box): boolean {
  return sharedArea(inner, outer) > areaOf(inner) / 2;
}

export function around(one: Box, other: Box): Box {
  return {
    left: Math.min(one.left, other.left),
    top: Math.min(one.top, other.top),
    right: Math.max(one.right, other.right),
    bottom: Math.max(one.bottom, other.bottom),
  };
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
      add(around(box, partner));
    } else {
      joined.add(box);
    }
  }

  for (const box of boxes) add(box);
  return [...joined];
}
