import { languages } from '@parish/liturgy/vocabulary';
import { z } from 'zod';
import { bareWords } from './columns';

const languageNames = {
  en: ['en', 'english', 'ingles'],
  es: ['es', 'spanish', 'espanol'],
};

export const LanguageCell = z
  .string()
  .transform((text) => languages.find((each) => languageNames[each].includes(bareWords(text))))
  .pipe(z.enum(languages, `must be one of: ${languages.join(', ')}`));

export function textCell(maxLength: number) {
  return z.string('is blank').max(maxLength, `is over ${maxLength} characters long`);
}

/** What is wrong with a row, as in "text is blank; use must be one of…". */
export function describeFaults({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join()} ${message}`).join('; ');
}
