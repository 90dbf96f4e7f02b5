import { languages, type Language } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../ui/choices';
import { Section } from '../../ui/section';
import { usePreference } from '../preferences/use-preference';

// Never translated, so that people can find their language whichever one the app is in.
const ownNames: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageSection() {
  const { t } = useTranslation();
  const [chosen, choose] = usePreference('language');

  return (
    <Section title={t('profile.language.title')}>
      <ChooseOne
        options={[null, ...languages]}
        nameOf={(language) => (language ? ownNames[language] : t('profile.language.ofPhone'))}
        chosen={chosen}
        onChange={choose}
      />
    </Section>
  );
}
