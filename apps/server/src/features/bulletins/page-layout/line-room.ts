import { sharedHeight, widthOf } from './geometry';
import type { TextLine } from './items';
import type { Box } from './page';
import { firstWord } from './wording';

export interface MeasuredLine extends TextLine {
  /** In points: how much more would have fitted on the line. */
  room: number;
  /** It is in a list whose bullets are not text. */
  isListed: boolean;
}

/** A word's width is only estimated from its length, so the estimate is given this much more. */
const wordAllowance = 1.25;
const insetMargin = 1;

/** `obstacles` are the pictures and other frames that reach into the line's frame. */
export function measure(line: TextLine, frame: Box, obstacles: Box[]): MeasuredLine {
  const beside = obstacles.filter((obstacle) => sharedHeight(obstacle, line) > -line.size / 2);
  const margin = insetMargin * line.size;

  const onLeft = beside
    .filter(({ right }) => right <= line.left)
    .map(({ right }) => right + margin);
  const onRight = beside.filter(({ left }) => left >= line.right).map(({ left }) => left - margin);
  const before = line.left - Math.max(frame.left, ...onLeft);
  const after = Math.min(frame.right, ...onRight) - line.right;

  const isCentred = Math.abs(before - after) < line.size;
  return { ...line, isListed: false, room: isCentred ? before + after : after };
}

/** Whether the next line's first word would not have fitted on this one. */
export function isFull(line: MeasuredLine, next: TextLine): boolean {
  const characterWidth = widthOf(next) / next.text.length;
  const wordWidth = (firstWord(next.text).length + 1) * characterWidth;

  return line.room < wordAllowance * wordWidth;
}

/** Ragged text, and words that are kept together, can leave up to a third of a line empty. */
export function isNearlyFull(line: MeasuredLine, next: TextLine): boolean {
  return isFull(line, next) || line.room < widthOf(line) / 2;
}
