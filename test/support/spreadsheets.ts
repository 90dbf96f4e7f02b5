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
