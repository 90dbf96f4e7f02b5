import {
  type EditableSaint,
  pageSize,
  type SaintEdit,
  type SaintList,
  type SaintListQuery,
} from '@parish/contract/office';
import { celebrationTitle, searchCalendar } from '@parish/liturgy/calendar';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { originalTexts } from './texts';

/** By the calendar of the United States, which has every saint that the others have. */
export async function listSaints(
  { db, clock }: Context,
  { q, page, show }: SaintListQuery,
): Promise<SaintList> {
  const corrections = await db
    .selectFrom('saintCorrections')
    .select('celebrationId')
    .where((eb) => eb('en', 'is not', null).or('es', 'is not', null))
    .execute();
  const correctedIds = new Set(corrections.map(({ celebrationId }) => celebrationId));

  const today = clock.now().toISOString().slice(0, 10);
  const saints = searchCalendar(q, { today, region: 'us', language: 'en' })
    .filter(({ celebration }) => originalTexts.has(celebration.id))
    .map(({ celebration: { id, title }, day }) => ({
      id,
      title,
      nextDate: day.date,
      isCorrected: correctedIds.has(id),
    }))
    .filter(({ isCorrected }) => isCorrected || show === 'all');

  return { saints: saints.slice((page - 1) * pageSize, page * pageSize), total: saints.length };
}

export async function getSaint({ db }: Context, id: string): Promise<EditableSaint> {
  const original = originalTexts.get(id);
  const title = celebrationTitle(id, 'en');
  if (!original || !title) throw new Refusal('not_found', 'There is no such saint or feast');

  const correction = await db
    .selectFrom('saintCorrections')
    .selectAll()
    .where('celebrationId', '=', id)
    .executeTakeFirst();

  return {
    id,
    title,
    en: correction?.en ?? original.en,
    es: correction?.es ?? original.es,
    original,
    version: correction?.version ?? 0,
  };
}

/** Saving the original words restores them, so that they follow later releases again. */
export async function correctSaint(
  context: Context,
  id: string,
  { en, es, version }: SaintEdit,
): Promise<EditableSaint> {
  const before = await getSaint(context, id);

  // A retry after a lost reply is not a conflict.
  if (before.en === en && before.es === es) return before;

  const correction = {
    en: en === before.original.en ? null : en,
    es: es === before.original.es ? null : es,
  };
  await context.db
    .insertInto('saintCorrections')
    .values({ celebrationId: id, ...correction })
    .onConflict((conflict) =>
      conflict
        .column('celebrationId')
        .doUpdateSet((eb) => ({ ...correction, version: eb('saintCorrections.version', '+', 1) }))
        .where('saintCorrections.version', '=', version),
    )
    .returning('celebrationId')
    .executeTakeFirstOrThrow(
      () => new Refusal('edited_meanwhile', 'Someone else has changed this text'),
    );

  return getSaint(context, id);
}
