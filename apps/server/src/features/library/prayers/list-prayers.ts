import { Occasions, type EditablePrayer, type PrayerChanges } from '@parish/contract';
import {
  alphabetically,
  bundledArtworkIds,
  isTraditionalPrayer,
  sortKeyOf,
  traditionalOccasions,
  traditionalPrayers,
} from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { listArt } from '../art/library';

/** The traditional prayers, with the publisher's edits laid over them. */
export async function listPrayers(context: Context, language: Language): Promise<EditablePrayer[]> {
  const paintings = await listArt(context, 'art');
  const edits = await context.db
    .selectFrom('prayerEdits')
    .selectAll()
    .where('language', '=', language)
    .orderBy('id')
    .execute();

  const untouched = traditionalPrayers(language)
    .filter(({ id }) => !edits.some((edit) => edit.id === id))
    .map((prayer) => ({ ...prayer, version: 0 }));
  const edited = edits
    .filter(({ removed }) => !removed)
    .map((edit) => ({
      ...edit,
      occasions: Occasions.parse(edit.occasions ?? traditionalOccasions(edit.id)),
    }));

  const prayers = [...untouched, ...edited].map(
    ({ id, title, text, artworkId, occasions, version }) => ({
      id,
      title,
      text,
      artworkId,
      artwork: paintings.find((painting) => painting.id === artworkId) ?? null,
      sortKey: sortKeyOf(title, language),
      occasions,
      version,
    }),
  );

  return alphabetically(prayers);
}

export async function getPrayerChanges(
  context: Context,
  language: Language,
): Promise<PrayerChanges> {
  const prayers = await listPrayers(context, language);
  const paintings = await listArt(context, 'art');
  const presentIds = prayers.map(({ id }) => id);
  const traditionalIds = traditionalPrayers(language).map(({ id }) => id);

  return {
    prayers: prayers.filter(({ version }) => version > 0),
    removedIds: traditionalIds.filter((id) => !presentIds.includes(id)),
    paintings: paintings.filter(({ id }) => bundledArtworkIds.has(id)),
  };
}

/** Refuses an id that has never been a prayer's, in any language. */
export async function checkPrayerId({ db }: Context, id: string): Promise<void> {
  if (isTraditionalPrayer(id)) return;

  const added = await db
    .selectFrom('prayerEdits')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!added) throw new Refusal('not_found', 'There is no such prayer');
}
