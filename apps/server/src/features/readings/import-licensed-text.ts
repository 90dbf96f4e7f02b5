import { citationKey } from '@parish/liturgy/scripture';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { passageKey } from './cited-passages';
import { lectionaryPassages } from './lectionary-passages';
import { readLicensedText, type LicensedRow } from './licensed-text-file';

type LicensedPassage = Omit<LicensedRow, 'row'>;

interface ImportReport {
  added: number;
  updated: number;
  skipped: { row: number; reason: string }[];
}

const rowsInBatch = 1000;

/** Adds or replaces the passages of a CSV file, and leaves all others as they are. */
export async function importLicensedText(
  { db }: Context,
  bytes: Uint8Array,
): Promise<ImportReport> {
  const rows = readLicensedText(bytes);
  const appointed = new Set(lectionaryPassages().map(passageKey));

  const passages: LicensedPassage[] = [];
  const skipped: ImportReport['skipped'] = [];

  for (const { row, ...passage } of rows) {
    if (appointed.has(passageKey(passage))) {
      passages.push({ ...passage, citation: citationKey(passage.citation) });
    } else {
      skipped.push({ row, reason: `No Mass has the ${passage.use} ${passage.citation}` });
    }
  }

  const added = await db.transaction().execute(async (transaction) => {
    const countBefore = await countPassages(transaction);
    await savePassages(transaction, passages);
    await updateCopyrights(transaction, passages);

    return (await countPassages(transaction)) - countBefore;
  });

  return { added, updated: passages.length - added, skipped };
}

async function savePassages(db: Database, passages: LicensedPassage[]): Promise<void> {
  for (let start = 0; start < passages.length; start += rowsInBatch) {
    await db
      .insertInto('licensedPassages')
      .values(passages.slice(start, start + rowsInBatch))
      .onConflict((conflict) =>
        conflict.columns(['language', 'citation', 'use']).doUpdateSet((row) => ({
          text: row.ref('excluded.text'),
          translation: row.ref('excluded.translation'),
        })),
      )
      .execute();
  }
}

/** A translation has one copyright line, so a new one reaches the passages of earlier files too. */
async function updateCopyrights(db: Database, passages: LicensedPassage[]): Promise<void> {
  const copyrights = new Map(passages.map((passage) => [passage.translation, passage.copyright]));

  for (const [translation, copyright] of copyrights) {
    await db
      .updateTable('licensedPassages')
      .set({ copyright })
      .where('translation', '=', translation)
      .execute();
  }
}

async function countPassages(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('licensedPassages')
    .select((passages) => passages.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();

  return Number(count);
}
