import { eventLanguages } from '@parish/contract';
import type { EventDraft } from '@parish/editing';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../ui/chip';
import { ChooseOne } from '../../../../ui/choices';
import { FormField } from '../../../../ui/form-field';
import { languageName } from '../../../events/language-name';
import { useParish } from '../../../parishes/use-parish';
import { FieldGroup } from './field-group';

const commonLanguages = ['en', 'es', 'la'];

export function DetailFields({
  control,
  parishId,
}: {
  control: Control<EventDraft>;
  parishId: string;
}) {
  const { t } = useTranslation();
  const parish = useParish(parishId).data;
  const { field: churchId } = useController({ control, name: 'churchId' });
  const { field: language } = useController({ control, name: 'language' });
  const [showsAll, setShowsAll] = useState(false);
  const offered = showsAll ? eventLanguages : commonLanguages;

  return (
    <FieldGroup title={t('staffEvents.details')}>
      {parish && parish.churches.length > 0 && (
        <ChooseOne
          label={t('staffEvents.church')}
          options={[null, ...parish.churches.map(({ id }) => id)]}
          nameOf={(id) => (parish.churches.find((church) => church.id === id) ?? parish).name}
          chosen={churchId.value}
          onChange={churchId.onChange}
        />
      )}
      <FormField control={control} name="location" label={t('staffEvents.location')} />
      <ChooseOne
        label={t('staffEvents.language')}
        options={[...new Set([null, ...offered, language.value])]}
        nameOf={(code) => languageName(t, code) ?? t('staffEvents.noLanguage')}
        chosen={language.value}
        onChange={language.onChange}
      >
        {!showsAll && (
          <Chip label={t('staffEvents.moreLanguages')} onPress={() => setShowsAll(true)} />
        )}
      </ChooseOne>
      <FormField control={control} name="notes" label={t('events.notes')} multiline />
    </FieldGroup>
  );
}
