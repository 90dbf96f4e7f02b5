import { townKeyOf } from '../../../text/search-words';
import { stateNames } from '../../../text/states';
import { kmBetween, type Gazetteer, type Whereabouts, type ZipArea } from './gazetteer';
import type { Position } from './position';

type Part = 'region' | 'postalCode' | 'position';

/** Whether two parts of an address agree. */
interface Comparison {
  parts: [Part, Part];
  agree: boolean;
  /** The message for when they disagree. */
  complaint: string;
}

interface Conflict {
  complaint: string;
  /** The part that fewer of the others agree with. */
  doubted: Part;
  /** False in a tie, where either part may be the wrong one. */
  isOutvoted: boolean;
}

// Rural ZIPs are wide, and a mission often has the ZIP of its mother parish.
const nearKm = 80;

export function isNear(a: Position, b: Position): boolean {
  return kmBetween(a, b) <= nearKm;
}

/**
 * Finds where a state, ZIP and position disagree. The city helps to decide which is wrong, but is
 * never itself reported: the gazetteer knows only the towns that have a post office.
 */
export function findConflict(gazetteer: Gazetteer, place: Whereabouts): Conflict | undefined {
  const comparisons = compareParts(gazetteer, place);
  const failed = comparisons.find(({ agree }) => !agree);
  if (!failed) return place.position ? undefined : findZipFarFromTown(gazetteer, place);

  const votes = [
    ...comparisons.filter(({ agree }) => agree).flatMap(({ parts }) => parts),
    ...partsThatFitCity(gazetteer, place),
  ];
  const votesFor = (part: Part) => votes.filter((vote) => vote === part).length;

  const [first, second] = failed.parts;
  const doubted = votesFor(second) < votesFor(first) ? second : first;
  const restAgree = comparisons.every(({ agree, parts }) => agree || parts.includes(doubted));

  return {
    complaint: failed.complaint,
    doubted,
    isOutvoted: restAgree && votesFor(first) !== votesFor(second),
  };
}

function compareParts(gazetteer: Gazetteer, { region, postalCode, position }: Whereabouts) {
  const area = gazetteer.findZip(postalCode);
  const comparisons: Comparison[] = [];

  if (area?.region && region) {
    comparisons.push({
      parts: ['postalCode', 'region'],
      agree: area.region === region,
      complaint: `ZIP ${area.zip} is in ${nameOf(area.region)}, not ${nameOf(region)}`,
    });
  }
  if (!position) return comparisons;

  const thePosition = `The position ${position.lat}, ${position.lng}`;
  const isNearZip = area !== undefined && isNear(area, position);

  if (area) {
    comparisons.push({
      parts: ['position', 'postalCode'],
      agree: isNearZip || gazetteer.zipsAt(position).includes(area),
      complaint: `${thePosition} is about ${milesBetween(area, position)} miles from ZIP ${area.zip}`,
    });
  }
  if (region) {
    comparisons.push({
      parts: ['position', 'region'],
      agree:
        (isNearZip && area.region === region) || gazetteer.regionsAt(position).includes(region),
      complaint: `${thePosition} is not in ${nameOf(region)}`,
    });
  }
  return comparisons;
}

/** Never more than a question: the church may be in a hamlet that shares the town's name. */
function findZipFarFromTown(
  gazetteer: Gazetteer,
  { city, postalCode }: Whereabouts,
): Conflict | undefined {
  const area = gazetteer.findZip(postalCode);
  if (!area?.region || isTownOfZip(city, area)) return undefined;

  const town = gazetteer.findTown({ city, region: area.region });
  if (!town || isNear(town, area)) return undefined;

  return {
    complaint: `ZIP ${area.zip} is about ${milesBetween(area, town)} miles from ${city}`,
    doubted: 'postalCode',
    isOutvoted: false,
  };
}

function partsThatFitCity(gazetteer: Gazetteer, place: Whereabouts): Part[] {
  const { city, postalCode, position } = place;
  const town = gazetteer.findTown(place);
  const area = gazetteer.findZip(postalCode);
  const parts: Part[] = [];

  if (town) parts.push('region');
  if (area && (isTownOfZip(city, area) || (town && isNear(town, area)))) parts.push('postalCode');
  if (town && position && isNear(town, position)) parts.push('position');

  return parts;
}

function isTownOfZip(city: string | undefined, area: ZipArea): boolean {
  return area.city !== null && townKeyOf(area.city) === townKeyOf(city ?? '');
}

function milesBetween(a: Position, b: Position): number {
  return Math.round(kmBetween(a, b) / 1.609);
}

function nameOf(region: string): string {
  return stateNames[region] ?? region;
}
