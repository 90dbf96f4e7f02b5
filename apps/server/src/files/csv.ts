import { Readable } from 'node:stream';
import { CsvError, parse, type Parser } from 'csv-parse';
import { Refusal, rowRefusal } from '../refusal';

export const delimiters = [',', ';', '\t', '|'];

const bytesAtOnce = 64 * 1024;
const longestRow = 1_000_000;
// Excel may save every blank row of a sheet, and it has this many.
const mostLines = 1_048_576;
const options = {
  bom: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: longestRow,
};

/** Counting takes a moment, where parsing as many lines would take seconds. */
export function checkLineCount(text: string): void {
  const lineBreak = /\r\n?|\n/g;

  for (let lines = 1; lineBreak.test(text); lines += 1) {
    if (lines > mostLines) throw new Refusal('too_large', 'The file has over a million lines.');
  }
}

/** Exports write `="01234"` so that Excel keeps the zero. It is not valid CSV until it is quoted. */
export function quoteTextFormulas(text: string): string {
  return text.replace(/(?<=^|[,;\t|])="([^"\r\n]*)"(?=$|[,;\t|])/gm, '"=""$1"""');
}

/** Lenient, because under the wrong delimiter every quoted cell looks broken. */
export async function peekAtCsv(bytes: Uint8Array, delimiter: string, count: number) {
  const lenient = { relax_quotes: true, skip_records_with_error: true };
  const parser = parse({ ...options, ...lenient, delimiter, to: count });
  const found: AsyncIterable<string[]> = Readable.from(piecesOf(bytes, parser)).pipe(parser);

  const records: string[][] = [];
  for await (const record of found) records.push(record);
  return records;
}

export async function* readCsv(bytes: Uint8Array, delimiter: string): AsyncGenerator<string[]> {
  const parser = parse({ ...options, delimiter, trim: delimiter !== '\t' });

  try {
    yield* Readable.from(piecesOf(bytes, parser)).pipe(parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;

    throw rowRefusal(Number(error.records) + 1, 'a quotation mark is unclosed or out of place');
  }
}

/** Feeds the parser in pieces, so that an endless row is refused before it fills memory. */
function* piecesOf(bytes: Uint8Array, parser: Parser) {
  let openRow = { number: 1, start: 0 };

  for (let start = 0; start < bytes.length; start += bytesAtOnce) {
    const number = parser.info.records + 1;
    if (number > openRow.number) openRow = { number, start };

    // The parser's own limit counts only what is in the cells, so it lets any number of empty ones by.
    if (start - openRow.start > longestRow) {
      const fault = 'it is longer than 1 MB, or a quotation mark is unclosed';
      parser.destroy(rowRefusal(number, fault));
      return;
    }

    yield Buffer.from(bytes.subarray(start, start + bytesAtOnce));
  }
}
