import type { Licence } from '@parish/contract/office';
import type { Database } from '../../../db/database';

export interface StoredLicence extends Licence {
  language: string;
}

/** The one that has the most passages comes first. */
export function listLicences(db: Database): Promise<StoredLicence[]> {
  return db
    .selectFrom('licensedPassages')
    .select(['language', 'translation', 'copyright'])
    .groupBy(['language', 'translation', 'copyright'])
    .orderBy(db.fn.countAll(), 'desc')
    .execute();
}

export async function findUsualLicence(db: Database, language: string) {
  const licences = await listLicences(db);

  return licences.find((licence) => licence.language === language);
}
