import { limits } from '@parish/contract';

const maxSheetRows = 1_048_576;
const maxCells = 10_000_000;

// A title and a header may stand above the rows that count.
const maxFilledRows = limits.spreadsheetRows + 20;

/** The library fills in every blank up to the furthest cell, so one stray cell could fill memory. */
export function hasTooManyCells(parts: Map<string, Uint8Array>): boolean {
  let cells = 0;

  for (const [path, part] of parts) {
    if (!path.endsWith('.xml')) continue;

    const { lastRow, filledRows, filledColumns } = measureSheet(new TextDecoder().decode(part));
    cells += lastRow + filledRows * filledColumns;

    if (lastRow > maxSheetRows || filledRows > maxFilledRows || cells > maxCells) return true;
  }
  return false;
}

function measureSheet(xml: string) {
  const size = { lastRow: 0, filledRows: 0, filledColumns: 0 };
  let column = 0;

  for (const [tag, name] of xml.matchAll(/<(?:\w+:)?(row|c)\b[^<>]*>/g)) {
    const [, letters, digits] = /\sr=["']([A-Z]*)(\d+)/.exec(tag) ?? [];

    if (name === 'row') {
      size.lastRow = Math.max(size.lastRow + 1, Number(digits ?? 0));
      column = 0;
      continue;
    }

    column = letters ? columnNumber(letters) : column + 1;
    if (tag.endsWith('/>')) continue;

    size.filledRows = Math.max(size.lastRow, Number(digits ?? 0));
    size.filledColumns = Math.max(size.filledColumns, column);
  }
  return size;
}

/** A is 1, and AA is 27. */
function columnNumber(letters: string): number {
  let number = 0;
  for (const letter of letters) number = number * 26 + parseInt(letter, 36) - 9;
  return number;
}
