import { plainTitle } from '@parish/contract';

const everydayWords = new Set(
  `mass holy confession confessions reconciliation adoration eucharistic daily weekday weekend vigil
  morning noon evening sunday monday tuesday wednesday thursday friday saturday english spanish
  the in at am pm a p m misa santa confesion confesiones adoracion diaria dominical vigilia domingo
  lunes martes miercoles jueves viernes sabado ingles espanol en de del la las`.split(/\s+/),
);

/** "Sunday Mass, 9 am" adds nothing to "Mass". "First Communion Mass" does. */
export function addsNothingTo(usualTitle: string, title: string): boolean {
  const usualWords = wordsOf(usualTitle);

  return wordsOf(title).every((word) => everydayWords.has(word) || usualWords.includes(word));
}

/** "Church" agrees with "Main Church", and with no place at all. */
export function mayAgree(one: string | null, other: string | null): boolean {
  const [a, b] = [plainTitle(one ?? ''), plainTitle(other ?? '')];

  return a.includes(b) || b.includes(a);
}

function wordsOf(title: string): string[] {
  return plainTitle(title).match(/\p{L}+/gu) ?? [];
}
