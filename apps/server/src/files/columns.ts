/** For each column that an importer reads, its other headings, the best first. */
export type KnownColumns = Record<string, string[]>;

export interface PlacedColumn {
  column: string;
  heading: string;
  index: number;
}

/** A heading as the file has it, and the known column that it was read as. */
export interface ColumnReading {
  heading: string;
  readAs: string | null;
}

/** "E-mail_Address" and "email address" are the same words, and so are "Sí" and "si". */
export function bareWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{Letter}\d]/gu, '');
}

/** Where each known column stands in a header. With none known, every heading is a column. */
export function placeColumns(header: string[], known: KnownColumns | undefined): PlacedColumn[] {
  const headings = header
    .map((text, index) => ({ heading: text.trim().toLowerCase(), bare: bareWords(text), index }))
    .filter(({ heading }) => heading !== '');
  if (!known) return headings.map(({ heading, index }) => ({ column: heading, heading, index }));

  const placed: PlacedColumn[] = [];

  for (const [column, otherNames] of Object.entries(known)) {
    for (const name of [column, ...otherNames].map(bareWords)) {
      for (const { heading, bare, index } of headings) {
        if (bare === name) placed.push({ column, heading, index });
      }
    }
  }
  return placed;
}

export function describeColumns(header: string[], placed: PlacedColumn[]): ColumnReading[] {
  const columnsByIndex = new Map(placed.map(({ column, index }) => [index, column]));

  return header
    .map((text, index) => ({ heading: text.trim(), readAs: columnsByIndex.get(index) ?? null }))
    .filter(({ heading }) => heading !== '');
}

/** A report names a column by the file's own heading, where the file has that column. */
export function headingOf(columns: ColumnReading[], column: string): string {
  return columns.find(({ readAs }) => readAs === column)?.heading ?? column;
}
