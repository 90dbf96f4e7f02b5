// The app, the office's preview of it and the public page lay a bulletin out by the same rules.
import type { Picture, ScheduleRow } from '@parish/contract';

export type ScheduleLayout = 'columns' | 'figures' | 'stacked';

const fewestPixelsPerPoint = 1.5;

// In characters.
const longestShortLabel = 30;
const longestFigure = 12;
const longestLineBesideLabel = 70;

/** In points. Drawn any wider, a picture looks blurred. */
export function sharpWidthOf({ width }: Pick<Picture, 'width'>): number {
  return Math.round(width / fewestPixelsPerPoint);
}

/** Short figures leave most of the row to their labels. Long values go under theirs. */
export function scheduleLayoutOf(rows: ScheduleRow[]): ScheduleLayout {
  const label = longest(rows.map((row) => row.label));
  const line = longest(rows.flatMap(({ value }) => value.split('\n')));

  if (line <= longestFigure && label > longestFigure) return 'figures';

  return label > longestShortLabel || line > longestLineBesideLabel ? 'stacked' : 'columns';
}

function longest(texts: string[]): number {
  return texts.reduce((most, { length }) => Math.max(most, length), 0);
}
