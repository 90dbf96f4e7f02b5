import { plainTitle } from './guess-category';
import { subjectOfTitle } from './title-subject';

const signs = [
  /\b(funeral|christian burial|burial mass|exequias?|exequial|cuerpo presente|sepelio)\b/,
  /\b(memorial mass|requiem( mass)?|mass of (the )?resurrection)( for\b|\s*[-–—:])/,
  /\b(wedding|nuptials?|matrimony|convalidation|boda|nupcial|matrimonio|casamiento)\b/,
  /\b(quinceanera|quince|(quince|xv|15) ?anos|sweet (15|16|sixteen))\b/,
];

// A wrong yes hides a Mass from those who look for one, so any of these outweighs a sign.
const signsAgainst = [
  /\b(all souls|faithful departed|deceased|parishioners|difuntos|annual|anual|monthly|mensual)\b/,
  /\b(anniversar(y|ies)|aniversarios?|jubilee|renewal|renovacion|cana|easter)\b/,
  /\b(ministry|ministers?|committee|team|choir|meeting|class(es)?|prep(aration)?|planning)\b/,
  /\b(ministerio|comite|equipo|coro|reunion|junta|clases?|platicas?|preparacion)\b/,
  /\b(workshop|seminar|training|retreat|taller|retiro)\b/,
];

const intention = /\b(intentions?|intencion(es)?|thanksgiving|sponsored|requested)\b.*/;

/** True if the title names a funeral, wedding or quinceañera, in English or Spanish. */
export function guessOccasion(title: string): boolean {
  const subject = subjectOfTitle(plainTitle(title)).replace(intention, '');
  const isInSubject = (sign: RegExp) => sign.test(subject);

  return signs.some(isInSubject) && !signsAgainst.some(isInSubject);
}

interface Titled {
  title: string;
  occasion?: boolean;
}

/** What staff said against the guess, if they did. */
export function correctedOccasion({ title, occasion = false }: Titled): boolean | undefined {
  return occasion === guessOccasion(title) ? undefined : occasion;
}

/** Where an edit does not say, an earlier correction stands, and otherwise the new title decides. */
export function occasionAfterEdit(before: Titled, edit: Partial<Titled>): boolean {
  return edit.occasion ?? correctedOccasion(before) ?? guessOccasion(edit.title ?? before.title);
}
