import type { Place } from '@parish/contract';
import { placeOf } from '@parish/presentation';
import type { Database } from '../../../db/database';
import { spelledOut, townKeyOf } from '../../../text/search-words';
import { stateCodeOf, stateNames } from '../../../text/states';
import type { Position } from '../places/position';
import { isCommonWord } from './name-words';
import { cityNicknamed } from './nicknames';
import { isFiller, keywordsOf } from './typed-words';

export interface Town extends Position {
  searchKey: string;
  name: string;
  region: string;
  /** A measure of the town's size. */
  zipCount: number;
}

/** One way to read typed words as ending in a town, with or without its state. */
interface Reading {
  /** The keywords before the town. */
  nameWords: string[];
  wordBefore: string;
  townWords: string[];
  hasState: boolean;
  searchKey: string;
  /** Undefined where it may be in any state. */
  regions: string[] | undefined;
}

export interface NamedTowns extends Omit<Reading, 'searchKey' | 'regions'> {
  /** Every town of that name, the largest first. */
  towns: Town[];
}

const mostWordsInName = 5;

/** What follows one of these is still the church's name: St. Lawrence, St. Rose of Lima. */
const joiningWords = ['saint', 'san', 'santa', 'santo', 'holy', 'mount', 'of', 'and', 'de', 'del'];

const stateKeys = Object.entries(stateNames).map(([code, name]) => ({
  code,
  key: townKeyOf(name),
}));

/** The town with which the words end. The longest name wins: West Chester over Chester. */
export async function findNamedTowns(
  db: Database,
  typed: string[],
): Promise<NamedTowns | undefined> {
  const readings = readingsOf(typed);
  if (readings.length === 0) return undefined;

  const keys = readings.map(({ searchKey }) => searchKey);
  const candidates = await selectLargestFirst(db).where('searchKey', 'in', keys).execute();

  for (const { searchKey, regions, ...reading } of readings) {
    const towns = candidates.filter(
      (town) => town.searchKey === searchKey && (regions?.includes(town.region) ?? true),
    );
    if (towns.length > 0) return { ...reading, towns };
  }
  return undefined;
}

/** The largest towns whose names begin with the words. */
export function findTownsBeginning(db: Database, typed: string[], limit: number): Promise<Town[]> {
  return selectLargestFirst(db).where('searchKey', '^@', keyOf(typed)).limit(limit).execute();
}

export function placeOfTown({ name, region, lat, lng }: Town): Place {
  return { name: placeOf({ city: name, region }), lat, lng };
}

export function isStateName(words: string[]): boolean {
  const typedKey = keyOf(words);

  return stateKeys.some(({ key }) => key === typedKey);
}

function selectLargestFirst(db: Database) {
  return db
    .selectFrom('towns')
    .selectAll()
    .orderBy('zipCount', 'desc')
    .orderBy('searchKey')
    .orderBy('region');
}

function readingsOf(typed: string[]): Reading[] {
  const readings: Reading[] = [];

  for (let start = 0; start < typed.length; start++) {
    const before = typed.slice(0, start);

    for (let end = Math.min(typed.length, start + mostWordsInName); end > start; end--) {
      readings.push(...readAsTown(before, typed.slice(start, end), keywordsOf(typed.slice(end))));
    }
  }
  return readings;
}

function readAsTown(before: string[], townWords: string[], stateWords: string[]): Reading[] {
  const hasState = stateWords.length > 0;
  const regions = hasState ? statesMeantBy(stateWords) : undefined;
  if (regions?.length === 0) return [];

  const searchKey = keyOf(townWords);
  const nameWords = before.filter((word) => !isFiller(word));
  const wordBefore = spelledOut(before.at(-1) ?? '');

  // St. Anne Mission is not in Mission, Texas.
  const continuesName = joiningWords.includes(wordBefore) || (isCommonWord(searchKey) && !hasState);
  if (nameWords.length > 0 && continuesName) return [];

  const reading = { nameWords, wordBefore, townWords, hasState, searchKey, regions };
  const city = cityNicknamed(searchKey);
  if (!city || regions?.includes(city.region) === false) return [reading];

  return [{ ...reading, searchKey: townKeyOf(city.name), regions: [city.region] }, reading];
}

/** A state's code, or three letters or more of its name. */
function statesMeantBy(words: string[]): string[] {
  const code = stateCodeOf(words.join(' '));
  if (code) return [code];

  const typedKey = keyOf(words);
  const begun = stateKeys.filter(({ key }) => typedKey.length >= 3 && key.startsWith(typedKey));

  return begun.map((state) => state.code);
}

function keyOf(words: string[]): string {
  return words.map(spelledOut).join('');
}
