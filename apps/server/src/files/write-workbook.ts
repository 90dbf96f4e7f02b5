import writeXlsxFile, { type Cell } from 'write-excel-file/node';

export const workbookType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface SheetToWrite {
  name: string;
  /** Each column's heading, and its width in characters. */
  columns: Record<string, number>;
  /** Each row's cells, under their headings. */
  rows: Partial<Record<string, string>>[];
}

/** An .xlsx file for someone to fill in. */
export function writeWorkbook(sheets: SheetToWrite[]): Promise<Buffer> {
  const workbook = sheets.map(({ name, columns, rows }) => {
    const headings = Object.keys(columns);
    const header = headings.map((value): Cell => ({ value, fontWeight: 'bold' }));

    return {
      sheet: name,
      columns: Object.values(columns).map((width) => ({ width })),
      stickyRowsCount: 1,
      data: [header, ...rows.map((row) => headings.map((heading) => textCell(row[heading])))],
    };
  });

  return writeXlsxFile(workbook).toBuffer();
}

/** Blank cells get the text format too, or Excel would take a typed "-Lord" for a formula. */
function textCell(value: string | undefined): Cell {
  return { value, type: String, format: '@', wrap: true, alignVertical: 'top' };
}
