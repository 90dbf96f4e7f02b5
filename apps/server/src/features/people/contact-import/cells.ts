import { withoutAccents } from '@parish/liturgy/plain-words';
import { bareWords } from '../../../files/columns';

const wordsForYes = ['yes', 'y', 'true', 't', 'x', '1', 'on', 'checked', 'si', 's', 'verdadero'];
const wordsForNo = ['no', 'n', 'false', 'f', '0', 'off', 'unchecked', 'falso'];
const wordsForNothing = ['', 'na', 'null', 'none', '00000000'];
const tick = /[✓✔☑☒✅√]/;

const refusalPhrases = [
  /\b(do\W?not|don\W?t|never|no|not|stop)\W+((send|want|wish|receive|be|to|any|more|mass|bulk|group|parish)\W+){0,4}(e\W?mail|contact)/i,
  /\bunsub(scrib|\b)|\b(un|non|not)\W?subscribed|\bopt(ed)?\W?out\b|\bdnc\b|\bbounced\b/i,
  /\bno\W+((enviar|mandar|desea|quiere|recibir|ser)\W+){0,3}(correo|e\W?mail|contacta)|\bde baja\b|\bdesuscri/i,
];

/** "DoNotE-mail", "DO_NOT_EMAIL" and "Don’t email" all give "do not email". */
export function wordsOf(text: string): string {
  return withoutAccents(text)
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{Letter}\d]+/gu, ' ')
    .replace(/\be mail/g, 'email')
    .replace(/\b(dont\b|donot) ?/g, 'do not ')
    .trim();
}

export function saysYes(cell: string): boolean {
  return tick.test(cell) || wordsForYes.includes(bareWords(cell));
}

export function saysNo(cell: string): boolean {
  return cell === '☐' || wordsForNo.includes(bareWords(cell));
}

export function saysNothing(cell: string): boolean {
  return wordsForNothing.includes(bareWords(cell));
}

/** A yes, a cross, a date or a reason. */
export function isMarked(cell: string): boolean {
  return tick.test(cell) || !(saysNo(cell) || saysNothing(cell));
}

export function mentionsRefusal(cell: string): boolean {
  return refusalPhrases.some((phrase) => phrase.test(cell));
}
