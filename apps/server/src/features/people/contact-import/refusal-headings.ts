import { wordsOf } from './cells';
import { namesOneAdult } from './headings';

/** How a column words its question, which decides what a yes, a no or a blank in it means. */
export type Phrasing =
  | 'negative' // Do Not Email
  | 'detail' // Unsubscribe Reason
  | 'positive' // OK to Email
  | 'preference' // Email Preference
  | 'doubtful' // Do Not Mail, which may be about the post
  | 'unclear' // Privacy
  | 'notes';

const email = /email|electronico/;
const otherSubject =
  /\b(text|texts|texting|sms|calls?|phone|postal|paper|visit|photos?|media|medical|publish|directory|envelopes?|llamar|llamadas|telefono|textos?|fotos?)\b/;
const detail = /\b(date|time|at|ip|source|reason|campaign|fecha|motivo)\b/;

const negative = [
  /\b(do not|no|never|stop) ((send|want|receive|mass|bulk|group|parish) )*(emails?|contact|newsletters?)\b/,
  /\b(unsub\w*|opt(ed)? ?out|dnc|bounced?|(bad|invalid) email|clean time|cleaned)\b/,
  /\b(exclude|suppress|block)\w* .*email|email.* (exclude|suppress|block|inactive|invalid)/,
  /\bno ((enviar|mandar|desea|quiere|recibir|ser) )*(correos?|emails?|contacta\w+)\b|\bbaja\b|\bdesuscri/,
];

const positive = [
  /\b(ok|okay|can|may|allow\w*|send|receives?|wants?|accepts?|permission|consent)\b.*\b(emails?|contact|newsletters?)\b/,
  /\b(emails?|contact|marketing) (is )?(ok|okay|allowed|active|enabled|permission|consent)\b/,
  /\b(opt(ed)? ?in|subscribed?|emailable|contactable|accepts marketing|suscrit[oa])\b/,
  /\b(acepta|autoriza\w*|desea|quiere|permit\w+|permiso|puede|podemos|enviar|recibir)\b.*\b(correos?|emails?|contact\w+)\b/,
];

const preference =
  /\b(email|contact|communications?|subscription|marketing)\b.*\b(pref\w*|status)\b|\b(preferencias?|estado)\b.*\b(correo|email|contacto|comunicacion|suscripcion)/;

const negation = /\b(no|not|never)\b/;
const doubtful =
  /\b(do not|no (mail\w*|solicit\w*|communications?|enviar|molestar)|exclude\w*|suppress\w*|blocked|blacklist\w*|removed?|stop|deceased|excluir|fallecid[oa])\b/;
const unclear =
  /\b(opt|consent|permissions?|privacy|restrict\w*|gdpr|subscriptions?|newsletter|mailing list|consentimiento|privacidad|permiso|suscripcion)\b/;

/** "Do Not Call" and "Photo Consent" say nothing of email. */
export function isAboutSomethingElse(heading: string): boolean {
  const words = wordsOf(heading);
  const coversEmail = email.test(words) || /\b(or|call) contact|contact (or|call)\b/.test(words);

  return otherSubject.test(words) && (!coversEmail || /publish|directory/.test(words));
}

/** Undefined for a heading that does not look like a refusal. */
export function phrasingOf(heading: string): Phrasing | undefined {
  if (isAboutSomethingElse(heading)) return undefined;

  const words = wordsOf(heading);
  const phrasing = phrasingOfWords(words);

  // A no counts for every address in its row, so staff decide about one that only a spouse gave.
  return phrasing && namesOneAdult(heading) ? 'unclear' : phrasing;
}

function phrasingOfWords(words: string): Phrasing | undefined {
  const matches = (patterns: RegExp[]) => patterns.some((pattern) => pattern.test(words));

  const offersBothAnswers = /\bin (or )?(opt )?out\b|\bsubscribed? (or )?unsub/.test(words);
  if (offersBothAnswers) return 'unclear';

  if (matches(negative)) return detail.test(words) ? 'detail' : 'negative';
  if (doubtful.test(words)) return 'doubtful';

  // Mailchimp leaves OPTIN_TIME blank for many who are subscribed.
  if (/\bopt ?in\b|\bsubscri|\bconsent\b/.test(words) && detail.test(words)) return undefined;

  if (matches(positive)) return negation.test(words) ? 'unclear' : 'positive';
  if (preference.test(words)) return 'preference';
  if (unclear.test(words) || (email.test(words) && negation.test(words))) return 'unclear';

  return undefined;
}
