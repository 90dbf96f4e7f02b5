import { plainWords } from '../plain-words';

const ignoredWords = new Set(
  [
    'when whens what is was does will be fall falls start starts begin begins celebrated',
    'cuando que cual es fue sera cae se celebra empieza comienza',
    'date day feast memorial solemnity next this year',
    'fecha dia fiesta memoria solemnidad proximo proxima viene este ano',
    'a and in of on the de del el en la las los y',
    'st sts saint saints san sta sto santa santas santo santos',
  ].flatMap((words) => words.split(' ')),
);

// The titles have "Third Sunday" and "III Domingo", and a search reads both at once.
const ordinals = [
  ['first', '1', '1st', 'primer', 'primero'],
  ['second', '2', '2nd', 'segundo'],
  ['third', '3', '3rd', 'tercer', 'tercero'],
  ['fourth', '4', '4th', 'cuarto'],
  ['fifth', '5', '5th', 'quinto'],
  ['sixth', '6', '6th', 'sexto'],
  ['seventh', '7', '7th', 'septimo'],
];

/** A year, or the start of one that is still being typed. */
const yearSoFar = /^(20\d?|\d{4})$/;

/** The words that tell one celebration from another. Without a final s, "Patrick's" is "Patrick". */
export function keyWordsOf(text: string): string[] {
  return plainWords(text)
    .split(' ')
    .filter((word) => !ignoredWords.has(word) && !yearSoFar.test(word))
    .map((word) => ordinals.find((forms) => forms.includes(word))?.[0] ?? word.replace(/s+$/, ''))
    .filter((word) => word !== '');
}

export function asksForHolyDays(typed: string): boolean {
  return /holy ?day|obliga|precepto|de guardar/.test(plainWords(typed));
}

export function yearAskedFor(typed: string, today: string): number | undefined {
  const words = plainWords(typed);
  const thisYear = Number(today.slice(0, 4));
  const digits = /\b\d{4}\b/.exec(words)?.[0];

  if (digits) return Number(digits);
  if (/this year|este ano/.test(words)) return thisYear;
  if (/next year|proximo ano|ano proximo|ano que viene/.test(words)) return thisYear + 1;

  return undefined;
}
