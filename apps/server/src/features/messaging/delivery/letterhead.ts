import { bulletinPagePath, parishPagePath, type ParishColour } from '@parish/contract';
import { addressOf } from '@parish/presentation';
import type { Context } from '../../../context';

/** What every email of a parish carries, besides its name. */
export interface Letterhead {
  colour: ParishColour;
  address: string;
  phone: string | null;
  /** What a picture's path follows. */
  serverUrl: string;
  timesUrl: string;
  /** Null until the parish has published a bulletin. */
  bulletinUrl: string | null;
}

export async function loadLetterhead(
  { db, settings }: Context,
  parishId: string,
): Promise<Letterhead> {
  const latestBulletin = db
    .selectFrom('bulletins')
    .select('id')
    .where('parishId', '=', parishId)
    .where('publishedAt', 'is not', null)
    .orderBy('editionDate', 'desc')
    .orderBy('number', 'desc')
    .limit(1);

  const parish = await db
    .selectFrom('parishes')
    .select(['colour', 'street', 'city', 'region', 'postalCode', 'phone'])
    .select(latestBulletin.as('bulletinId'))
    .where('id', '=', parishId)
    .executeTakeFirstOrThrow();

  return {
    colour: parish.colour,
    address: addressOf(parish),
    phone: parish.phone,
    serverUrl: settings.PUBLIC_URL,
    timesUrl: settings.PUBLIC_URL + parishPagePath(parishId),
    bulletinUrl: parish.bulletinId && settings.PUBLIC_URL + bulletinPagePath(parish.bulletinId),
  };
}
