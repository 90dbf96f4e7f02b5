// A parish's short name is the end of its short address, and its keyword for joining by text.
import { randomInt } from 'node:crypto';
import type { Parish } from '@parish/contract';
import { withoutAccents } from '@parish/liturgy/plain-words';

type Named = Pick<Parish, 'name' | 'city' | 'region'>;

const saints = ['saint', 'saints', 'sainte', 'st', 'sts', 'ste', 'ss'];
const spanishSaints = ['san', 'santa', 'santo'];
const unspoken = ['roman', 'catholic', 'church', 'parish', 'iglesia', 'catolica', 'parroquia'];
const buildings = ['basilica', 'cathedral', 'chapel', 'mission', 'shrine', 'capilla', 'mision'];
const connectives = ['the', 'of', 'and', 'in', 'at', 'de', 'del', 'la'];

/** Enough for "christtheking" and "nuestrasenora". */
const lettersForName = 13;
const lettersForTown = 15;

/** "St. Mary’s, Cañon City" gives stmaryscanoncity. */
export function plainShortName(typed: string): string {
  return wordsOf(typed).join('');
}

/** The first attempt is like stmaryaustin. The second adds the state, and later ones a number. */
export function suggestShortName({ name, city, region }: Named, attempt: number): string {
  const town = wordsThatFit(wordsOf(city).map(shortenSaint), lettersForTown).join('');
  const state = plainShortName(region).slice(0, 2);
  const stem = (spokenName(name) || 'parish') + (town || state);

  if (attempt === 1) return stem;
  if (attempt === 2 && town) return stem + state;
  return stem + String(randomInt(2, 10 ** Math.max(1, attempt - 2)));
}

function spokenName(name: string): string {
  const words = wordsOf(name.replace(/['’]s\b|[(,].*/gi, ''))
    .filter((word) => !unspoken.includes(word) && !buildings.includes(word))
    .map(shortenSaint);
  const title = withoutOuterConnectives(words);

  const isSaint = ['st', ...spanishSaints].includes(title[0] ?? '');
  const said = wordsThatFit(isSaint ? title.slice(0, 2) : title, lettersForName);

  return withoutOuterConnectives(said).join('');
}

function wordsOf(text: string): string[] {
  const plain = withoutAccents(text).toLowerCase();

  return plain.match(/[a-z\d]+/g) ?? [];
}

function shortenSaint(word: string): string {
  return saints.includes(word) ? 'st' : word;
}

function withoutOuterConnectives(words: string[]): string[] {
  const isMeaningful = (word: string) => !connectives.includes(word);

  return words.slice(words.findIndex(isMeaningful), words.findLastIndex(isMeaningful) + 1);
}

/** Whole words from the start. Only a first word that is too long is cut. */
function wordsThatFit([first = '', ...others]: string[], letters: number): string[] {
  const kept = [first.slice(0, letters)];

  for (const word of others) {
    if (kept.join('').length + word.length > letters) break;
    kept.push(word);
  }
  return kept;
}
