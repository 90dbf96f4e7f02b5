import type { Language } from '@parish/liturgy/vocabulary';

export const languageNames: Record<Language, string> = { en: 'English', es: 'Spanish' };
