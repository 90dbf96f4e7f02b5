import { Occasions, type EditablePrayer, type PrayerChanges } from '@parish/contract';
import {
  alphabetically,
  bundledArtworkIds,
  isTraditionalPrayer,
  sortKeyOf,
  traditionalOccasions,
  traditionalPrayers,
  traditionalWording,
} from '@parish/liturgy/prayers';
import type { Language } from '@parish/liturgy/vocabulary';
import type { Context } from '../../../context';
import type { PrayerEdits } from '../../../db/tables';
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
    .map((prayer) => ({ ...prayer, version: 0, original: undefined }));
  const edited = edits
    .filter(({ removed }) => !removed)
    .map((edit) => ({
      ...edit,
      ...wordingOf(edit, language),
      occasions: Occasions.parse(edit.occasions ?? traditionalOccasions(edit.id)),
    }));

  const prayers = [...untouched, ...edited].map(
    ({ id, title, text, artworkId, occasions, version, original }) => ({
      id,
      title,
      text,
      artworkId,
      artwork: paintings.find((painting) => painting.id === artworkId) ?? null,
      sortKey: sortKeyOf(title, language),
      occasions,
      version,
      original,
    }),
  );

  return alphabetically(prayers);
}

export async function listRemovedPrayers({ db }: Context, language: Language) {
  const edits = await db
    .selectFrom('prayerEdits')
    .select(['id', 'title', 'text'])
    .where('language', '=', language)
    .where('removed', '=', true)
    .execute();

  const prayers = edits.map((edit) => {
    const { title, text } = wordingOf(edit, language);
    return { id: edit.id, title, text, sortKey: sortKeyOf(title, language) };
  });

  return alphabetically(prayers);
}

/** The publisher's title and text where there are any, and else the traditional ones. */
function wordingOf(edit: Pick<PrayerEdits, 'id' | 'title' | 'text'>, language: Language) {
  const traditional = traditionalWording(edit.id, language);
  const title = edit.title ?? traditional?.title ?? '';
  const text = edit.text ?? traditional?.text ?? '';
  const isReworded = title !== traditional?.title || text !== traditional.text;

  return { title, text, original: isReworded ? traditional : undefined };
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
