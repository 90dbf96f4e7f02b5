import { readWorkbook } from '@parish/server/files/workbook';
import { xlsx } from './spreadsheets';

/** Types into one row of a workbook's first sheet, under these headings, and saves it again. */
export async function fillIn(workbook: Blob, row: number, cells: Partial<Record<string, string>>) {
  const sheets = await readWorkbook(new Uint8Array(await workbook.arrayBuffer()));
  const [first = [], ...others] = sheets.map(({ records }) => records);
  const [headings = []] = first;

  const filled = headings.map(
    (heading, column) => cells[heading] ?? first[row - 1]?.[column] ?? '',
  );

  return xlsx(first.with(row - 1, filled), ...others);
}
