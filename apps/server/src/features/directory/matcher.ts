import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { directoryKeyOf } from './directory-key';

interface Identity {
  directoryId: string | null | undefined;
  directoryKey: string | null;
}

export interface Matcher {
  /** The id of a row's parish. A new parish gets a new id. */
  idOf: (row: Identity) => string;
  isStored: (id: string) => boolean;
}

const parishesAtOnce = 2_000;

export async function loadMatcher({ db }: Context): Promise<Matcher> {
  const storedIds = new Set<string>();
  const byDirectoryId = new Map<Identity['directoryId'], string>();
  const byKey = new Map<Identity['directoryKey'], string>();

  function remember(id: string, { directoryId, directoryKey }: Identity) {
    if (directoryId) byDirectoryId.set(directoryId, id);
    if (directoryKey && !byKey.has(directoryKey)) byKey.set(directoryKey, id);
  }

  let lastId: string | undefined = '';

  while (lastId !== undefined) {
    const parishes = await loadParishesAfter(db, lastId);

    // The next file may spell a parish as the last one did, or as it has since been corrected.
    for (const parish of parishes) {
      storedIds.add(parish.id);
      remember(parish.id, parish);
      remember(parish.id, { directoryId: null, directoryKey: directoryKeyOf(parish) });
    }
    lastId = parishes.at(-1)?.id;
  }

  function idOf(row: Identity) {
    const id = byDirectoryId.get(row.directoryId) ?? byKey.get(row.directoryKey) ?? randomUUID();
    remember(id, row);

    return id;
  }

  return { idOf, isStored: (id) => storedIds.has(id) };
}

function loadParishesAfter(db: Database, id: string) {
  return db
    .selectFrom('parishes')
    .select(['id', 'directoryId', 'directoryKey'])
    .select(['name', 'street', 'city', 'region', 'postalCode'])
    .where('id', '>', id)
    .orderBy('id')
    .limit(parishesAtOnce)
    .execute();
}
