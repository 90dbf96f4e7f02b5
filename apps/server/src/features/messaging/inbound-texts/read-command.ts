import { withoutAccents } from '@parish/liturgy/plain-words';
import type { Language } from '@parish/liturgy/vocabulary';

export interface Command {
  action: 'join' | 'leave' | 'stop' | 'start' | 'help';
  /** What should name a parish. It is empty after a bare word such as STOP. */
  keyword: string;
  /** Undefined if the text does not show one. */
  language?: Language;
}

const verbs: (Omit<Command, 'keyword'> & { words: string[] })[] = [
  { action: 'join', words: ['join'], language: 'en' },
  { action: 'join', words: ['unirse', 'unirme'], language: 'es' },
  { action: 'leave', words: ['leave'], language: 'en' },
  { action: 'leave', words: ['salir'], language: 'es' },
  { action: 'stop', words: ['stop', 'unsubscribe'] },
  { action: 'stop', words: ['alto', 'parar', 'baja', 'cancelar'], language: 'es' },
  { action: 'start', words: ['start', 'unstop'] },
  { action: 'help', words: ['help', 'info'] },
  { action: 'help', words: ['ayuda'], language: 'es' },
];

/** Twilio acts on a text that is just one of these, and answers it. */
const twilioStopWords = [
  'stop',
  'stopall',
  'unsubscribe',
  'cancel',
  'end',
  'quit',
  'revoke',
  'optout',
];

/** People type a keyword with spaces, as in "St Mary Springfield". */
const wordsInKeyword = 3;

/** Forgives case, accents, spaces and punctuation. A text with no verb is taken for a keyword. */
export function readCommand(text: string): Command {
  const words = wordsOf(text);
  const [first = '', ...rest] = words;
  const whole = words.join('');

  if (whole === 'yes') return { action: 'start', keyword: '' };

  const verb = verbs.find((each) => each.words.includes(first));
  if (!verb) return { action: 'join', keyword: whole };

  return { action: verb.action, keyword: rest.join(''), language: verb.language };
}

/** Whether a text that names no parish is meant for a person, as "Leave the key with Ann" is. */
export function isConversation(text: string): boolean {
  const [first = '', ...rest] = wordsOf(text);
  const verb = verbs.find((each) => each.words.includes(first));

  switch (verb?.action) {
    case undefined:
      return text.trim() !== '';
    case 'stop':
      return false;
    case 'help':
      return rest.length > 0;
    case 'join':
    case 'leave':
    case 'start':
      return rest.length > wordsInKeyword;
  }
}

export function isTwilioStopWord(text: string): boolean {
  return twilioStopWords.includes(wordsOf(text).join(''));
}

function wordsOf(text: string): string[] {
  const plain = withoutAccents(text).toLowerCase();

  return plain.match(/[a-z\d]+/g) ?? [];
}
