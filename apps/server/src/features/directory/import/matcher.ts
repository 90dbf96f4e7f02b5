import { randomUUID } from 'node:crypto';
import { getHeapStatistics } from 'node:v8';
import type { Context } from '../../../context';
import { Refusal } from '../../../refusal';
import { directoryKeyOf, type Address } from '../../parishes/details/directory-key';
import { loadNamedParishes, type DirectoryName } from './directory-names';
import type { Listing } from './listing';
import { checkParishCount } from './parish-count';

/** What one import knows of which row is which parish. */
export interface Matcher {
  /** By the parish's id. The import's new parishes are added as it finds them. */
  addresses: Map<string, Address>;
  names: Record<DirectoryName['kind'], Map<string, DirectoryName>>;
  /** Parishes' ids by their key as it is now, which after a correction no file may have had. */
  byPresentKey: Map<string, string>;
  rowOfParish: Map<string, Pick<Listing, 'row' | 'directoryId'>>;
  /** By kind and name. */
  unsavedNames: Map<string, DirectoryName>;
}

const heapBytes = getHeapStatistics().heap_size_limit;

export async function loadMatcher(context: Context): Promise<Matcher> {
  const matcher: Matcher = {
    addresses: new Map(),
    names: { id: new Map(), key: new Map() },
    byPresentKey: new Map(),
    rowOfParish: new Map(),
    unsavedNames: new Map(),
  };

  for await (const { id, names, ...address } of loadNamedParishes(context)) {
    matcher.addresses.set(id, address);
    matcher.byPresentKey.set(directoryKeyOf(address), id);
    for (const name of names) matcher.names[name.kind].set(name.name, name);

    checkFitsInMemory(matcher);
  }
  return matcher;
}

export function checkFitsInMemory({ addresses }: Matcher): void {
  checkParishCount(addresses.size, heapBytes);
}

/** Whether a row names a known parish whose own row may yet come, later in the file. */
export function mayBeSecondListing(matcher: Matcher, listing: Listing): boolean {
  const { directoryId } = listing;
  const known = directoryId ? matcher.names.id.get(directoryId) : findName(matcher, listing);

  return known ? known.standing !== 'own' : findParishId(matcher, listing) !== undefined;
}

/** The names that were learned since the last call. */
export function takeUnsavedNames({ unsavedNames }: Matcher): DirectoryName[] {
  const names = [...unsavedNames.values()];
  unsavedNames.clear();

  return names;
}

/** Leaves out an ID that plainly belongs elsewhere: two dioceses may both number from 1. */
export function withoutForeignId(matcher: Matcher, listing: Listing): Listing {
  const { names, addresses } = matcher;
  const ownerId = findName(matcher, listing)?.parishId;
  const owner = addresses.get(ownerId ?? '');
  const hasOwnersKey = listing.keys.some((key) => names.key.get(key)?.parishId === ownerId);
  if (!owner || hasOwnersKey) return listing;

  const fields = ['street', 'city', 'postalCode'] as const;
  const inBoth = fields.filter((field) => listing[field] && owner[field]);
  const isElsewhere = inBoth.length > 1 && inBoth.every((field) => listing[field] !== owner[field]);
  const isNamesake = listing.name === owner.name && listing.region === owner.region;
  if (!isElsewhere || isNamesake) return listing;

  const reason = `This ID belongs to ${[owner.name, owner.city].filter(Boolean).join(' in ')}`;
  return {
    ...listing,
    directoryId: undefined,
    faults: [...listing.faults, { column: 'id', reason }],
  };
}

/** The id of the parish that a row names, if it is stored or an earlier row added it. */
export function findParishId(matcher: Matcher, listing: Listing): string | undefined {
  const byPresentKey = listing.keys.map((key) => matcher.byPresentKey.get(key)).find(Boolean);

  return findName(matcher, listing)?.parishId ?? byPresentKey;
}

/** The id of the parish that takes its facts from this row. A second listing of it is refused. */
export function claimParish(matcher: Matcher, listing: Listing): string {
  const { addresses, rowOfParish } = matcher;
  const parishId = findParishId(matcher, listing) ?? randomUUID();

  if (findName(matcher, listing)?.standing === 'merged') {
    rememberNames(matcher, listing, { parishId, standing: 'merged' });
    throw new Refusal(
      'bad_input',
      `Merged into ${addresses.get(parishId)?.name ?? 'another parish'}`,
    );
  }

  const otherRow = rowOfParish.get(parishId);
  if (otherRow) {
    const hasOwnId = listing.directoryId !== otherRow.directoryId;
    const repeat = hasOwnId ? listing : { ...listing, directoryId: undefined };

    rememberNames(matcher, repeat, { parishId, standing: 'repeat' });
    throw new Refusal('bad_input', `The same parish as row ${otherRow.row}`);
  }

  rememberNames(matcher, listing, { parishId, standing: 'own' });

  // Only these fields are kept: the whole listings of a long file would not fit in memory.
  const { row, directoryId, name, street, city, region, postalCode } = listing;
  rowOfParish.set(parishId, { row, directoryId });
  if (!addresses.has(parishId)) addresses.set(parishId, { name, street, city, region, postalCode });

  return parishId;
}

// A repeat was matched to its parish only by its key. If the key changes, it is a separate church.
function findName({ names }: Matcher, { directoryId = '', keys }: Listing) {
  const byId = names.id.get(directoryId);
  if (byId && byId.standing !== 'repeat') return byId;

  return keys.map((key) => names.key.get(key)).find(Boolean);
}

/** An ID's `standing` is updated from its row. A key, which rows may share, keeps its first. */
function rememberNames(
  { names, unsavedNames }: Matcher,
  { directoryId, keys }: Listing,
  { parishId, standing }: Pick<DirectoryName, 'parishId' | 'standing'>,
): void {
  function remember(kind: DirectoryName['kind'], name: string) {
    const entry = { kind, name, parishId, standing };

    names[kind].set(name, entry);
    unsavedNames.set(`${kind} ${name}`, entry);
  }

  const known = names.id.get(directoryId ?? '');
  const isKnown = known?.parishId === parishId && known.standing === standing;
  if (directoryId && !isKnown) remember('id', directoryId);

  for (const key of keys) {
    if (!names.key.has(key)) remember('key', key);
  }
}
