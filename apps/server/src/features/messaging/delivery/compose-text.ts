import type { Language } from '@parish/liturgy/vocabulary';
import { smsText } from '@parish/presentation';
import type { Notice } from './notice';

type Words = Pick<Notice, 'parishName' | 'groupName' | 'title' | 'body'>;

/** A text that is cut ends in the link, if there is one. Otherwise it points to the app. */
export function composeText(words: Words, language: Language, link?: string): string {
  return smsText(words, language, link);
}
