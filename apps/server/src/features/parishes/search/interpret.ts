import type { Place } from '@parish/contract';
import { spelledOut } from '../../../text/search-words';
import type { Position } from '../places/position';
import { findCentre } from '../places/zip-centres';
import { isNameWord } from './name-words';
import type { Search } from './page';
import {
  findNamedTowns,
  findTownsBeginning,
  isStateName,
  placeOfTown,
  type NamedTowns,
  type Town,
} from './towns';
import { isZip, keywordsOf } from './typed-words';

/** What typed words most likely mean. */
export interface Interpretation {
  typed: string[];
  keywords: string[];
  /** The keywords for a church's name: those that are not part of `place`. */
  nameWords: string[];
  townWords: string[];
  /** The town or ZIP that is surely meant. Of several towns with one name, the nearest or else the largest. */
  place?: Place;
  /** The towns that are or may be meant, the largest first. */
  towns: Town[];
  hasState: boolean;
}

/** St. Louis has 68 ZIPs and Santa Ana 11, but St. Joseph 8. */
const zipsInCity = 10;

export async function interpret({ db, origin }: Search, typed: string[]): Promise<Interpretation> {
  const keywords = keywordsOf(typed);
  const asName = {
    typed,
    keywords,
    nameWords: keywords,
    townWords: [],
    towns: [],
    hasState: false,
  };

  const zip = keywords.find(isZip);
  const centre = zip && (await findCentre(db, zip));
  if (centre) {
    return {
      ...asName,
      nameWords: keywords.filter((word) => word !== zip),
      place: { name: zip, ...centre },
    };
  }

  const named = await findNamedTowns(db, typed);
  const [largest] = named?.towns ?? [];
  if (!named || !largest) {
    return keywords.length > 1
      ? asName
      : { ...asName, towns: await findTownsBeginning(db, keywords, 5) };
  }

  const { towns, nameWords, townWords, hasState } = named;
  if (!meansTown(typed, named, largest)) return { ...asName, towns, townWords };

  const place = placeOfTown((origin && nearestOf(towns, origin)) ?? largest);
  return { typed, keywords, nameWords, townWords, place, towns, hasState };
}

/** Towns of one name lie far apart, so a distance in degrees is exact enough. */
function nearestOf(towns: Town[], { lat, lng }: Position): Town | undefined {
  const degreesTo = (town: Town) => Math.hypot(town.lat - lat, town.lng - lng);

  return towns.toSorted((a, b) => degreesTo(a) - degreesTo(b))[0];
}

/** "St. Louis" or "Santa Ana" with no other word: the city comes first, and then the churches. */
export function isChurchOrCity({ place, nameWords, townWords }: Interpretation): boolean {
  return place !== undefined && nameWords.length === 0 && readsAsChurch(townWords);
}

/** St. Joseph, Sacred Heart and Oregon are towns too, but seldom what is meant by those words. */
function meansTown(typed: string[], named: NamedTowns, largest: Town): boolean {
  const { nameWords, wordBefore, townWords, hasState } = named;
  if (hasState) return true;

  const isCity = largest.zipCount >= zipsInCity;
  if (isStateName(townWords)) return isCity;
  if (!readsAsChurch(townWords)) return true;
  if (['in', 'near', 'en'].includes(wordBefore)) return true;

  const isCalledChurch =
    nameWords.length === 0 &&
    typed.some((word) => ['church', 'parish', 'iglesia', 'parroquia'].includes(word));

  return isCity && !isCalledChurch;
}

function readsAsChurch(townWords: string[]): boolean {
  const words = townWords.map(spelledOut);

  return ['saint', 'san', 'santa', 'santo'].includes(words[0] ?? '') || words.every(isNameWord);
}
