import type { XmlElement } from '@rgrove/parse-xml';
import { child, findAll, setting } from './xml';

// Word's own limit.
const mostColumns = 63;
// A longer cell that is merged down its rows is an article beside them, and no part of each.
const longestRepeated = 300;

/** A table's cells by row and column. A merged cell is at each place that it covers. */
export function readGrid(table: XmlElement): (XmlElement | undefined)[][] {
  const grid: (XmlElement | undefined)[][] = [];

  for (const row of findAll(table, 'w:tr')) {
    const places: (XmlElement | undefined)[] = [];

    const cover = (columns: string, cell?: XmlElement) => {
      const end = Math.min(places.length + Number(columns), mostColumns);
      while (places.length < end) places.push(cell);
    };

    cover(setting(child(row, 'w:trPr'), 'w:gridBefore') ?? '0');

    for (const cell of findAll(row, 'w:tc')) {
      const properties = child(cell, 'w:tcPr');
      const merge = child(properties, 'w:vMerge');
      const isPartOfAbove = merge !== undefined && merge.attributes['w:val'] !== 'restart';
      const above = isPartOfAbove ? grid.at(-1)?.[places.length] : undefined;
      const shown = above && above.text.length <= longestRepeated ? above : cell;

      cover(setting(properties, 'w:gridSpan') ?? '1', shown);
    }
    grid.push(places);
  }
  return grid;
}
