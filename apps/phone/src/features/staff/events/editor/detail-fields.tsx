import type { EventDraft } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../../../ui/form-field';
import { ChurchChoice, LanguageChoice } from './detail-choices';
import { FieldGroup } from './field-group';

export function DetailFields({
  control,
  parishId,
}: {
  control: Control<EventDraft>;
  parishId: string;
}) {
  const { t } = useTranslation();
  const { field: churchId } = useController({ control, name: 'churchId' });
  const { field: language } = useController({ control, name: 'language' });

  return (
    <FieldGroup title={t('staffEvents.details')}>
      <ChurchChoice parishId={parishId} value={churchId.value} onChange={churchId.onChange} />
      <FormField control={control} name="location" label={t('staffEvents.location')} />
      <LanguageChoice value={language.value} onChange={language.onChange} />
      <FormField control={control} name="notes" label={t('events.notes')} multiline />
    </FieldGroup>
  );
}
