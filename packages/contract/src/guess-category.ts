import { withoutAccents } from '@parish/liturgy/plain-words';
import type { EventCategory } from './events';
import { subjectOfTitle } from './title-subject';

const confession = /\b(confessions?|reconciliation|penance|confesion(es)?|reconciliacion)\b/;

const signs: [EventCategory, RegExp][] = [
  ['mass', /\b(mass(es)?|misas?|divine liturgy|divina liturgia|eucaristia)\b/],
  ['mass', /\b((saturday|sunday|easter) vigil|vigilia (dominical|pascual))\b/],
  ['confession', confession],
  ['adoration', /\b(adoration|holy hour|exposition|benediction|adoracion|hora santa)\b/],
  ['adoration', /\bexposicion del santisimo\b/],
];

// A feed's worship is published unseen, so a title that only concerns worship must not pass for it.
const otherBusiness = [
  /\b(meet(ing)?|mtg|rehearsal|practice|training|class|prep|plan(ning)?|appointment|appt|call)\b/,
  /\b(reunion|junta|ensayo|practica|capacitacion|clase|platica|preparacion|cita|llamar)\b/,
  /\b(bank|accounts?|budget|payroll|mass (mailing|email|general))\b/,
];

const whatItIsNot =
  /\b(no|sin|without|instead of|in (place|lieu) of|en (lugar|vez) de) (\d:\d|[^-–—:;,()])*/g;

/** The first kind of worship that the title names, in English or Spanish. */
export function guessCategory(title: string): EventCategory {
  const subject = subjectOfTitle(plainTitle(title)).replace(whatItIsNot, '');
  if (otherBusiness.some((sign) => sign.test(subject))) return 'event';

  const [first] = signs
    .filter(([, sign]) => sign.test(subject))
    .sort(([, a], [, b]) => subject.search(a) - subject.search(b));

  return first?.[0] ?? 'event';
}

export function mentionsConfession(title: string): boolean {
  return confession.test(plainTitle(title));
}

/** In lower case and without accents. */
export function plainTitle(title: string): string {
  return withoutAccents(title).toLowerCase();
}
