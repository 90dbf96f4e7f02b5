import type { Box } from './page';

export function widthOf({ left, right }: Box): number {
  return right - left;
}

export function heightOf({ top, bottom }: Box): number {
  return bottom - top;
}

export function middleOf({ top, bottom }: Box): number {
  return (top + bottom) / 2;
}

export function boundsOf(boxes: Box[]): Box {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  for (const box of boxes) {
    bounds.left = Math.min(bounds.left, box.left);
    bounds.top = Math.min(bounds.top, box.top);
    bounds.right = Math.max(bounds.right, box.right);
    bounds.bottom = Math.max(bounds.bottom, box.bottom);
  }
  return bounds;
}

/** Negative when there is a gap between the two. */
export function sharedWidth(one: Box, other: Box): number {
  return Math.min(one.right, other.right) - Math.max(one.left, other.left);
}

/** Negative when there is a gap between the two. */
export function sharedHeight(one: Box, other: Box): number {
  return Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top);
}

export function overlaps(one: Box, other: Box): boolean {
  return sharedHeight(one, other) > 0 && sharedWidth(one, other) > 0;
}

/** Whether two pieces of text could be on one line. */
export function isLevel(one: Box, other: Box): boolean {
  return sharedHeight(one, other) > Math.min(heightOf(one), heightOf(other)) / 2;
}

export function isBeneath(lower: Box, upper: Box, widestGap: number): boolean {
  return (
    sharedWidth(lower, upper) > 0 &&
    middleOf(lower) > upper.bottom &&
    lower.top - upper.bottom <= widestGap
  );
}

/** Turns a point clockwise about the page's top left corner. */
export function turn(x: number, y: number, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];

  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Parts boxes at every gap that runs from top to bottom. */
export function columnsOf<Item extends Box>(boxes: Item[]): Item[][] {
  return splitAtGaps(boxes, 'left', 'right');
}

/** Parts boxes at every gap that runs from side to side. */
export function stripsOf<Item extends Box>(boxes: Item[]): Item[][] {
  return splitAtGaps(boxes, 'top', 'bottom');
}

function splitAtGaps<Item extends Box>(boxes: Item[], start: keyof Box, end: keyof Box) {
  const groups: Item[][] = [];
  let reach = -Infinity;

  for (const box of boxes.toSorted((a, b) => a[start] - b[start])) {
    if (box[start] >= reach) groups.push([]);

    groups.at(-1)?.push(box);
    reach = Math.max(reach, box[end]);
  }
  return groups;
}
