import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import { Refusal } from '../refusal';
import { type Visibility, visibilityOfSheets } from './hidden-parts';
import { hasTooManyCells } from './workbook-size';
import { openZip, unpack } from './zip';

interface Sheet extends Visibility {
  name: string;
  records: string[][];
}

// Reading a workbook takes several times its size in memory.
const maxUnpackedMegabytes = 40;

export function isWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

/** Excel keeps an .xls file and any workbook that has a password in the same older container. */
export function isOldOrLockedWorkbook(bytes: Uint8Array): boolean {
  return Buffer.from('d0cf11e0', 'hex').equals(bytes.subarray(0, 4));
}

/** Each sheet of an .xlsx file, as rows of text. A date is written like 2027-03-14. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = await unpack(await openZip(bytes, maxUnpackedMegabytes));
  if (hasTooManyCells(parts)) {
    throw new Refusal('too_large', 'The workbook is too large. Copy the list into a new one.');
  }

  try {
    const visibility = visibilityOfSheets(parts);
    const sheets = await readXlsxFile(await repack(parts));

    return sheets.map(({ sheet, data }, index) => ({
      name: sheet,
      records: data.map(toRecord),
      isHidden: visibility[index]?.isHidden ?? false,
      hiddenRows: visibility[index]?.hiddenRows ?? new Set(),
    }));
  } catch {
    throw new Refusal('bad_input', 'The file is not an Excel workbook. Save it as .xlsx or CSV.');
  }
}

/** The library takes only a zip. In the uploaded one, it might find parts that we did not check. */
async function repack(parts: Map<string, Uint8Array>): Promise<Uint8Array> {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level: 0 });

  for (const [path, part] of parts) {
    await zip.add(path, new Uint8ArrayReader(part));

    // Frees its memory before the library takes its own.
    parts.delete(path);
  }
  return zip.close();
}

function toRecord(row: Row): string[] {
  return row.map((cell) => (cell instanceof Date ? dateOrTimeOf(cell) : String(cell ?? '')));
}

/** Excel keeps a time of day as a fraction of its calendar's first day, in 1899 or 1904. */
function dateOrTimeOf(cell: Date): string {
  const toTheMinute = new Date(Math.round(cell.getTime() / 60_000) * 60_000).toISOString();

  return toTheMinute < '1904-01-02' ? toTheMinute.slice(11, 16) : toTheMinute.slice(0, 10);
}
