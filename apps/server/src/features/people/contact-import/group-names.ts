import { plainWords, spelledOut } from '../../../text/search-words';
import { isMarked, mentionsRefusal, saysYes } from './cells';
import { isStatus } from './statuses';

const fillers = [
  'the',
  'of',
  'and',
  'group',
  'ministry',
  'el',
  'la',
  'de',
  'y',
  'grupo',
  'ministerio',
];

/** "Lectors", "lector" and "The Lector Ministry" have one key. */
export function groupKeyOf(name: string): string {
  const words = plainWords(name).map(spelledOut);
  const telling = words.filter((word) => !fillers.includes(word));

  return (telling.length > 0 ? telling : words).join(' ');
}

/** Commas divide a cell only if nothing else does, and it is not one of the parish's groups. */
export function splitGroups(cell: string, knownKeys: Set<string>): string[] {
  const parts = cell.split(/[;|\n]|:::/);
  const dividesAtCommas =
    parts.length === 1 && cell.includes(',') && !knownKeys.has(groupKeyOf(cell));

  return (dividesAtCommas ? cell.split(',') : parts).map((part) =>
    part
      .replace(/\s+/g, ' ')
      .trim()
      .replace(/^"(.*)"$/, '$1'),
  );
}

/** A list of groups or tags may also hold "None", "Inactive" or "Do not email". */
export function isGroupName(text: string): boolean {
  return isMarked(text) && !saysYes(text) && !isStatus(text) && !mentionsRefusal(text);
}
