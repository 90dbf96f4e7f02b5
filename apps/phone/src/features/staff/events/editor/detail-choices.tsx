import { eventLanguages } from '@parish/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../ui/chip';
import { ChooseOne } from '../../../../ui/choices';
import { languageName } from '../../../events/language-name';
import { useParish } from '../../../parishes/use-parish';

interface Props {
  value: string | null;
  onChange: (value: string | null) => void;
}

const commonLanguages = ['en', 'es', 'la'];

/** It draws nothing for a parish with one church. */
export function ChurchChoice({ parishId, value, onChange }: Props & { parishId: string }) {
  const { t } = useTranslation();
  const parish = useParish(parishId).data;
  if (!parish || parish.churches.length === 0) return null;

  return (
    <ChooseOne
      label={t('staffEvents.church')}
      options={[null, ...parish.churches.map(({ id }) => id)]}
      nameOf={(id) => (parish.churches.find((church) => church.id === id) ?? parish).name}
      chosen={value}
      onChange={onChange}
    />
  );
}

export function LanguageChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const offered = showsAll ? eventLanguages : commonLanguages;

  return (
    <ChooseOne
      label={t('staffEvents.language')}
      options={[...new Set([null, ...offered, value])]}
      nameOf={(code) => languageName(t, code) ?? t('staffEvents.noLanguage')}
      chosen={value}
      onChange={onChange}
    >
      {!showsAll && (
        <Chip label={t('staffEvents.moreLanguages')} onPress={() => setShowsAll(true)} />
      )}
    </ChooseOne>
  );
}
