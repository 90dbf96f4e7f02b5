import { bulletinPagePath, parishPagePath } from '@parish/contract';
import { addressOf } from '@parish/presentation';
import type { Context } from '../../../context';

/** What every email of a parish carries, besides its name. */
export interface Letterhead {
  address: string;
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
    .select(['street', 'city', 'region', 'postalCode', latestBulletin.as('bulletinId')])
    .where('id', '=', parishId)
    .executeTakeFirstOrThrow();

  return {
    address: addressOf(parish),
    timesUrl: settings.PUBLIC_URL + parishPagePath(parishId),
    bulletinUrl: parish.bulletinId && settings.PUBLIC_URL + bulletinPagePath(parish.bulletinId),
  };
}
