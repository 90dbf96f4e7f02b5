import { languages, type Language } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { Chip, Chips } from '../../ui/chip';
import { Section } from '../../ui/section';
import { usePreference } from '../preferences/use-preference';

// Each is named in itself, so that it can be found from a language that one cannot read.
const ownNames: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageSection() {
  const { t } = useTranslation();
  const [chosen, choose] = usePreference('language');

  return (
    <Section title={t('profile.language.title')}>
      <Chips role="radiogroup">
        {[null, ...languages].map((language) => (
          <Chip
            key={language ?? 'phone'}
            role="radio"
            label={language ? ownNames[language] : t('profile.language.ofPhone')}
            selected={language === chosen}
            onPress={() => choose(language)}
          />
        ))}
      </Chips>
    </Section>
  );
}
