import { languages, type Language } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  const { i18n } = useTranslation();

  return languages.find((language) => language === i18n.language) ?? 'en';
}
