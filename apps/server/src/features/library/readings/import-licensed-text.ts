import { isDeepStrictEqual } from 'node:util';
import type { LicensedTextReport } from '@parish/contract/office';
import { citationKey } from '@parish/liturgy/scripture';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { inBatches } from '../../../files/in-batches';
import type { IncomingFile } from '../../../files/incoming-file';
import { batchesOf } from '../../../files/packed-list';
import { passageKey } from './cited-passages';
import { lectionaryPassages } from './lectionary-passages';
import { listLicences } from './licences';
import type { LicensedRow } from './licensed-text-file';

type LicensedPassage = Omit<LicensedRow, 'row'>;

/** Adds or replaces the passages of a spreadsheet, and leaves all others as they are. */
export async function importLicensedText(
  { db, fileReaders }: Context,
  file: IncomingFile,
  { dryRun } = { dryRun: false },
): Promise<LicensedTextReport> {
  const licences = await listLicences(db);
  const { rows, columns, hidden } = await fileReaders.read('licensedText', file, licences);
  const appointed = new Set(lectionaryPassages().map(passageKey));

  const passages: LicensedPassage[] = [];
  const skipped: LicensedTextReport['skipped'] = [];

  for await (const batch of batchesOf(rows)) {
    for (const { row, ...passage } of batch) {
      if (appointed.has(passageKey(passage))) {
        passages.push({ ...passage, citation: citationKey(passage.citation) });
      } else {
        skipped.push({ row, reason: `No Mass has the ${passage.use} ${passage.citation}` });
      }
    }
  }

  const stored = await db.selectFrom('licensedPassages').selectAll().execute();
  const storedByKey = new Map(stored.map((passage) => [keyOf(passage), passage]));
  const changed = passages.filter((each) => !isDeepStrictEqual(each, storedByKey.get(keyOf(each))));
  const updated = changed.filter((each) => storedByKey.has(keyOf(each))).length;

  if (!dryRun) {
    await db.transaction().execute(async (transaction) => {
      await savePassages(transaction, changed);
      await updateCopyrights(transaction, changed);
    });
  }

  return {
    added: changed.length - updated,
    updated,
    unchanged: passages.length - changed.length,
    skipped,
    licences: countByLicence(passages),
    columns,
    hidden,
  };
}

function countByLicence(passages: LicensedPassage[]): LicensedTextReport['licences'] {
  const counts = new Map<string, LicensedTextReport['licences'][number]>();

  for (const { language, translation, copyright } of passages) {
    const key = `${language} ${translation}`;
    const before = counts.get(key)?.passages ?? 0;
    counts.set(key, { language, translation, copyright, passages: before + 1 });
  }

  return [...counts.values()];
}

function keyOf({ language, citation, use }: { language: string; citation: string; use: string }) {
  return `${language} ${use} ${citation}`;
}

async function savePassages(db: Database, passages: LicensedPassage[]): Promise<void> {
  for await (const batch of inBatches(passages)) {
    await db
      .insertInto('licensedPassages')
      .values(batch)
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
export async function updateCopyrights(db: Database, passages: LicensedPassage[]): Promise<void> {
  const copyrights = new Map(passages.map((passage) => [passage.translation, passage.copyright]));

  for (const [translation, copyright] of copyrights) {
    await db
      .updateTable('licensedPassages')
      .set({ copyright })
      .where('translation', '=', translation)
      .execute();
  }
}
