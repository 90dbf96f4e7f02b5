import { eventCategories, limits, type EventDraft } from '@parish/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../../../ui/choices';
import { FormField } from '../../../../ui/form-field';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('staffEvents.eventTitle')}
        invalid={t('staffEvents.titleError', { limit: limits.titleLength })}
        autoCapitalize="words"
      />
      <ChooseOne
        label={t('staffEvents.category')}
        options={eventCategories}
        nameOf={(each) => t(`events.category.${each}`)}
        chosen={category.value}
        onChange={category.onChange}
      />
    </>
  );
}
