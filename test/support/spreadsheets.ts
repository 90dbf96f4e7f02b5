import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';

type Cell = string | number | boolean | Date | null;

export function csv(...lines: string[]): Blob {
  return new Blob([lines.join('\n')]);
}

/** A workbook with these sheets, each a list of rows. */
export async function xlsx(...sheets: Cell[][][]): Promise<Blob> {
  const workbook = writeXlsxFile(sheets.map((data) => ({ data, dateFormat: 'm/d/yy' })));

  return new Blob([new Uint8Array(await workbook.toBuffer())]);
}

/** Hides a row of the first sheet, as Excel does by hand and with a filter. */
export function hideRow(workbook: Blob, row: number): Promise<Blob> {
  return editPart(workbook, 'xl/worksheets/sheet1.xml', `<row r="${row}"`, '$& hidden="1"');
}

/** The first column is 1. */
export function hideColumn(workbook: Blob, column: number): Promise<Blob> {
  const columns = `<cols><col min="${column}" max="${column}" hidden="1"/></cols>`;

  return editPart(workbook, 'xl/worksheets/sheet1.xml', '<sheetData>', `${columns}$&`);
}

export function hideFirstSheet(workbook: Blob): Promise<Blob> {
  return editPart(workbook, 'xl/workbook.xml', '<sheet ', '$&state="hidden" ');
}

async function editPart(workbook: Blob, path: string, text: string, replacement: string) {
  const parts = unzipSync(new Uint8Array(await workbook.arrayBuffer()));
  const xml = strFromU8(parts[path] ?? new Uint8Array()).replace(text, replacement);

  return new Blob([new Uint8Array(zipSync({ ...parts, [path]: strToU8(xml) }))]);
}
