import { eventCategories, limits } from '@parish/contract';
import { useCategoryField, useOccasionField, type EventDraft } from '@parish/editing';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../../../ui/choices';
import { FormField } from '../../../../ui/form-field';
import { ToggleRow } from '../../../../ui/toggle-row';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { t } = useTranslation();
  const { category, followTitle, choose } = useCategoryField(control);
  const { isOccasion, setIsOccasion } = useOccasionField(control);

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
      <ToggleRow
        label={t('events.occasion')}
        hint={t('events.occasionHint')}
        value={isOccasion}
        onChange={setIsOccasion}
      />
    </>
  );
}
