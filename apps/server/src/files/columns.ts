/** For each column that an importer reads, its other headings, the best first. */
export type KnownColumns = Record<string, string[]>;

export interface PlacedColumn {
  column: string;
  heading: string;
  index: number;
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
