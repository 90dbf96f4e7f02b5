import type { DevotionalImportReport } from '@parish/contract/office';
import { type Language, languages } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import type { Context } from '../../../../context';
import { inTransaction } from '../../../../db/in-transaction';
import { headingOf } from '../../../../files/columns';
import { inBatches } from '../../../../files/in-batches';
import type { IncomingFile } from '../../../../files/incoming-file';
import { unpackList } from '../../../../files/packed-list';
import { listArt } from '../../art/library';
import { listDevotionals } from '../written-devotionals';
import { spanOf } from './date-span';
import type { DevotionalEntry } from './devotional-file';
import { photoNames } from './photo-names';
import { type Plan, planDevotionals, type PlannedDay } from './plan-devotionals';
import { loadStartingWordings } from './starting-wordings';

/** Adds or replaces the devotionals of a spreadsheet, and leaves all others as they are. */
export async function importDevotionals(
  context: Context,
  file: IncomingFile,
  { dryRun }: { dryRun: boolean },
): Promise<DevotionalImportReport> {
  const sheet = await context.fileReaders.read('devotionals', file);
  const entries = await unpackList(sheet.entries);
  const starts = {
    en: await loadStartingWordings(context, datesWithBlanks(entries, 'en'), 'en'),
    es: await loadStartingWordings(context, datesWithBlanks(entries, 'es'), 'es'),
  };

  const plan = await inTransaction(context, async (transaction) => {
    // A colleague's save waits, so that it is not lost between the plan and the write. Reads go on.
    if (!dryRun) await sql`lock table devotionals in exclusive mode`.execute(transaction.db);

    const span = spanOf(entries.map(({ date }) => date));
    const stored = span ? await listDevotionals(transaction, span) : [];
    const photos = photoNames(await listArt(transaction, 'photo'));
    const planned = planDevotionals(entries, { stored, starts, photos });

    if (!dryRun) await saveDays(transaction, [...planned.days.values()]);
    return planned;
  });

  const column = headingOf(sheet.columns, 'photo');

  return {
    added: plan.added.length,
    updated: plan.replaced.length,
    unchanged: plan.unchanged.length,
    skipped: inRowOrder([...sheet.skipped, ...plan.skipped]),
    leftOut: inRowOrder([
      ...sheet.leftOut,
      ...plan.unknownPhotos.map((each) => ({ ...each, column })),
    ]),
    replaced: inRowOrder(plan.replaced),
    spans: spansOf(plan),
    columns: sheet.columns,
    hidden: sheet.hidden,
  };
}

function datesWithBlanks(entries: DevotionalEntry[], language: Language): string[] {
  return entries
    .filter((entry) => entry.language === language && !(entry.theme && entry.scripture))
    .map(({ date }) => date);
}

async function saveDays({ db }: Context, days: PlannedDay[]): Promise<void> {
  for await (const batch of inBatches(days, 100)) {
    await db
      .insertInto('devotionals')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('date').doUpdateSet((row) => ({
          en: row.ref('excluded.en'),
          es: row.ref('excluded.es'),
          photoId: row.ref('excluded.photoId'),
          version: sql`devotionals.version + 1`,
        })),
      )
      .execute();
  }
}

function spansOf({ added, replaced, unchanged }: Plan): DevotionalImportReport['spans'] {
  return languages.flatMap((language) => {
    const taken = [...added, ...replaced, ...unchanged].filter(
      (each) => each.language === language,
    );
    const span = spanOf(taken.map(({ date }) => date));

    return span ? { language, days: taken.length, ...span } : [];
  });
}

function inRowOrder<Line extends { row: number }>(lines: Line[]): Line[] {
  return lines.toSorted((a, b) => a.row - b.row);
}
