// Offices cancel an event by its title more often than by its status, and Outlook always does.
import { type EventCategory, guessCategory, plainTitle } from '@parish/contract';

interface Setting {
  /** A series' title may name the dates that it misses: "Adoration (cancelled on holidays)". */
  repeats?: boolean;
  /** For one date of a series, the series' own title. */
  usualTitle?: string;
}

/** A part of a title that says that something is off. With no subject, that is the event itself. */
interface Notice {
  subject: string;
  /** "No School" is news in its own right, where "School cancelled" calls something off. */
  onlyDenies: boolean;
}

const clause = /(?:\d:\d|\b[-/]\b|[^-–—:;,()[\]*!¡|/])+/g;
const punctuationAtEnds = /^[^\p{L}\d([“"]+|[^\p{L}\d)\]”"]+$/gu;

const wordsThatCallOff = [
  'cancell?(?:ed|ation)|^cancel$|postponed|suspended|called off|will not (?:be held|take place)',
  '(?:cancelad|suspendid|pospuest|aplazad|postergad|anulad)[oa]s?',
  'se (?:cancela|suspende|pospone|aplaza)n?',
];
const calledOff = new RegExp(`\\b(?:${wordsThatCallOff.join('|')})\\b`, 'i');
const denial =
  /^(?:(?:there (?:is|will be) |hoy )?no(?: hay| habr[aá]| se celebrar[aá])?|sin) (?=\S)/i;
const notMeant =
  /\b(if|unless|when|in case|postponed from|cancell?ed (stamps|checks)|si|en caso)\b/i;
const notMeantAfter = /\b(not|never|(not|may|might) be|for|of|no( est[aá])?) *$/i;

const clockTimeAtStart = /^\d{1,2}(:\d\d)? ?([ap]\.?m\b\.?)?( |$)/i;
const verbBefore = /(^| )(is|are|was|will be|ha(s|ve) been|est[aá]n?|quedan?|fue|ha sido) *$/i;
const article = /^(the|la|las|el|los) /i;
const whenOrWhy =
  /(^| )(today|tonight|this|due to|because|for|until|to|hoy|est[ae]|por|debido|hasta|para)\b.*/i;
const someDates = /\b(on|in|during|en|los|durante|\w+(?<!to)days?|\d+)\b/i;

const inPlaceOfMass =
  /\b(instead|communion service|prayer service|liturgy of the word|en su lugar|(servicio|celebracion|liturgia) de (la )?(comunion|palabra))\b/;

/**
 * Whether a title calls its event off, in English or Spanish, and if so what the event is called.
 * Where something else takes place, as in "Communion Service (no Mass)", nothing is called off.
 */
export function readTitle(written: string, { repeats = false, usualTitle = '' }: Setting = {}) {
  for (const { 0: text, index } of written.matchAll(clause)) {
    const notice = noticeIn(trimmed(text));
    if (!notice) continue;

    const { subject, onlyDenies } = notice;
    const before = trimmed(written.slice(0, index));
    const after = trimmed(written.slice(index + text.length));
    if (repeats && before && someDates.test(text)) continue;
    if (!subject) return { title: before || after || usualTitle || written, isCancelled: true };

    if (offersAnother(after, subject)) continue;
    if (mentions(before, subject)) return { title: before, isCancelled: true };
    if (offersAnother(before, '')) continue;

    const comesFirst = before.replace(clockTimeAtStart, '') === '';
    const isTheEvent = comesFirst && (!onlyDenies || isWorship(subject));
    if (isTheEvent || mentions(usualTitle, subject)) return { title: subject, isCancelled: true };
  }

  return { title: written, isCancelled: false };
}

/** The kind of what takes place: "Mass cancelled, Rosary instead" is no Mass. */
export function categoryOfTitle(title: string): EventCategory {
  return guessCategory(title.replace(clause, (text) => (noticeIn(trimmed(text)) ? '' : text)));
}

/** Whether a date with this title, in a series of Masses, has none. */
export function replacesMass(title: string): boolean {
  const notices = (title.match(clause) ?? []).flatMap((text) => noticeIn(trimmed(text)) ?? []);
  const callsOffMass = notices.some(({ subject }) => guessCategory(subject) === 'mass');

  return callsOffMass || inPlaceOfMass.test(plainTitle(title));
}

function noticeIn(text: string): Notice | undefined {
  if (notMeant.test(text)) return undefined;

  const words = text.replace(clockTimeAtStart, '');
  const denied = denial.test(words) && subjectIn(words.replace(denial, ''));
  if (denied) return { subject: denied, onlyDenies: true };

  const [before = '', after] = text.split(calledOff);
  if (after === undefined || notMeantAfter.test(before)) return undefined;

  const subject = trimmed(before.replace(verbBefore, '')) || subjectIn(after);

  // Google writes "Canceled event: Mass".
  return { subject: /^evento?$/i.test(subject) ? '' : subject, onlyDenies: false };
}

function subjectIn(words: string): string {
  const subject = trimmed(words).replace(whenOrWhy, '').replace(article, '');
  const isOnlyDate = /^(on\b.*|[\d/]+|\p{L}+\.? \d+|\d+ de \p{L}+)$/iu.test(subject);

  return isOnlyDate && !isWorship(subject) ? '' : subject;
}

/** "Mass cancelled, come to the 11:00 Mass" offers nothing at this hour. */
function offersAnother(text: string, subject: string): boolean {
  const category = categoryOfTitle(text);

  return category === 'event'
    ? inPlaceOfMass.test(plainTitle(text))
    : category !== guessCategory(subject);
}

const isWorship = (text: string) => guessCategory(text) !== 'event';

const mentions = (text: string, subject: string) => plainTitle(text).includes(plainTitle(subject));

const trimmed = (text: string) => text.replace(punctuationAtEnds, '');
