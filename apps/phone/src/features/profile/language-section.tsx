import { languages, type Language } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../ui/choices';
import { Section } from '../../ui/section';
import { usePreference } from '../preferences/use-preference';

// Each is named in itself, so that it can be found from a language that one cannot read.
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
