import { eventCategories, limits } from '@parish/contract';
import { useCategoryField, type EventDraft } from '@parish/editing';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../../../ui/choices';
import { FormField } from '../../../../ui/form-field';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { t } = useTranslation();
  const { category, followTitle, choose } = useCategoryField(control);

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('staffEvents.eventTitle')}
        invalid={t('staffEvents.titleError', { limit: limits.titleLength })}
        autoCapitalize="words"
        onChangeText={followTitle}
      />
      <ChooseOne
        label={t('staffEvents.category')}
        options={eventCategories}
        nameOf={(each) => t(`events.category.${each}`)}
        chosen={category}
        onChange={choose}
      />
    </>
  );
}
