import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type EditablePrayer,
  limits,
  type NewPrayer,
  type PrayerEdit,
  type PrayerParams,
} from '@parish/contract';
import { traditionalWording } from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../context';
import { takeAdvisoryLock } from '../../../db/advisory-lock';
import { inTransaction } from '../../../db/in-transaction';
import { Refusal } from '../../../refusal';
import { listArt } from '../art/library';
import { checkPrayerId, listPrayers } from './list-prayers';

const nextVersion = sql<number>`prayer_edits.version + 1`;

/** With a known id, it adds a translation or brings back a prayer that was removed. */
export async function addPrayer(
  context: Context,
  { id = randomUUID(), language, ...fields }: NewPrayer,
): Promise<EditablePrayer> {
  if (!z.uuid().safeParse(id).success) await checkPrayerId(context, id);
  await checkPainting(context, fields.artworkId);

  const key = { id, language };
  const alreadyThere = new Refusal('conflict', 'This prayer already exists in that language');

  // A retry after a lost reply is not a conflict.
  const earlier = await findPrayer(context, key);
  if (earlier && saysTheSame(earlier, fields)) return earlier;
  if (earlier) throw alreadyThere;

  await inTransaction(context, async (transaction) => {
    await checkRoom(transaction, language);

    await transaction.db
      .insertInto('prayerEdits')
      .values({ ...key, ...fields })
      .onConflict((conflict) =>
        conflict
          .columns(['id', 'language'])
          .doUpdateSet({ ...fields, removed: false, version: nextVersion })
          .where('prayerEdits.removed', '=', true),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => alreadyThere);
  });

  return getPrayer(context, key);
}

export async function editPrayer(
  context: Context,
  key: PrayerParams,
  { version, ...fields }: PrayerEdit,
): Promise<EditablePrayer> {
  // A traditional prayer may keep a painting that the library has yet to get.
  const before = await getPrayer(context, key);
  if (fields.artworkId !== before.artworkId) await checkPainting(context, fields.artworkId);

  // Traditional words are not copied, so that a correction to the prayer book still reaches them.
  const traditional = traditionalWording(key.id, key.language);
  const edit = {
    ...fields,
    title: fields.title === traditional?.title ? null : fields.title,
    text: fields.text === traditional?.text ? null : fields.text,
  };

  await context.db
    .insertInto('prayerEdits')
    .values({ ...key, ...edit })
    .onConflict((conflict) =>
      conflict
        .columns(['id', 'language'])
        .doUpdateSet({ ...edit, version: nextVersion })
        .where('prayerEdits.version', '=', version),
    )
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Refusal('edited_meanwhile', 'Someone else has changed this prayer'),
    );

  return getPrayer(context, key);
}

/** Its wording and people's stars stay, so that it can be restored. */
export async function removePrayer(context: Context, key: PrayerParams): Promise<void> {
  const { artworkId } = await getPrayer(context, key);

  await context.db
    .insertInto('prayerEdits')
    .values({ ...key, artworkId, removed: true })
    .onConflict((conflict) =>
      conflict.columns(['id', 'language']).doUpdateSet({ removed: true, version: nextVersion }),
    )
    .execute();
}

export async function restorePrayer(context: Context, key: PrayerParams): Promise<void> {
  // A retry after a lost reply finds it restored.
  if (await findPrayer(context, key)) return;

  await inTransaction(context, async (transaction) => {
    await checkRoom(transaction, key.language);

    await transaction.db
      .updateTable('prayerEdits')
      .set({ removed: false, version: nextVersion })
      .where('id', '=', key.id)
      .where('language', '=', key.language)
      .returning('id')
      .executeTakeFirstOrThrow(noSuchPrayer);
  });
}

function noSuchPrayer() {
  return new Refusal('not_found', 'There is no such prayer in that language');
}

function saysTheSame(
  prayer: EditablePrayer,
  { title, text, artworkId, occasions = prayer.occasions }: Omit<PrayerEdit, 'version'>,
) {
  return (
    prayer.title === title &&
    prayer.text === text &&
    prayer.artworkId === artworkId &&
    isDeepStrictEqual(prayer.occasions, occasions)
  );
}

async function findPrayer(context: Context, { id, language }: PrayerParams) {
  const prayers = await listPrayers(context, language);

  return prayers.find((prayer) => prayer.id === id);
}

async function getPrayer(context: Context, key: PrayerParams) {
  const prayer = await findPrayer(context, key);
  if (!prayer) throw noSuchPrayer();

  return prayer;
}

/** The lock keeps concurrent additions within the limit. */
async function checkRoom(transaction: Context, language: Language) {
  await takeAdvisoryLock(transaction.db, 'add prayer');

  const prayers = await listPrayers(transaction, language);
  if (prayers.length >= limits.prayersPerLanguage) {
    throw new Refusal(
      'conflict',
      `The library holds ${limits.prayersPerLanguage} prayers at most in each language`,
    );
  }
}

async function checkPainting(context: Context, artworkId: string | null) {
  if (artworkId === null) return;

  const paintings = await listArt(context, 'art');
  if (!paintings.some(({ id }) => id === artworkId)) {
    throw new Refusal('bad_input', 'The picture must be a painting in the library');
  }
}
