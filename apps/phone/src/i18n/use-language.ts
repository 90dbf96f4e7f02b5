import type { Language } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { languageOf } from './app-language';

export function useLanguage(): Language {
  const { i18n } = useTranslation();

  return languageOf(i18n);
}
