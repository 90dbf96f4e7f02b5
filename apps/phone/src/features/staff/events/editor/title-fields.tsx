import { eventCategories, guessCategory, limits, type EventCategory } from '@parish/contract';
import type { EventDraft } from '@parish/editing';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../../../ui/choices';
import { FormField } from '../../../../ui/form-field';

export function TitleFields({ control }: { control: Control<EventDraft> }) {
  const { t } = useTranslation();
  const { field: category } = useController({ control, name: 'category' });
  const title = useWatch({ control, name: 'title' });
  const [followsTitle, setFollowsTitle] = useState(title === '');

  function retitle(typed: string) {
    // A draft that is restored may bring a category that was chosen earlier.
    const wasGuessed = title === '' || category.value === guessCategory(title);

    if (followsTitle && wasGuessed) category.onChange(guessCategory(typed));
  }

  function choose(chosen: EventCategory) {
    setFollowsTitle(false);
    category.onChange(chosen);
  }

  return (
    <>
      <FormField
        control={control}
        name="title"
        label={t('staffEvents.eventTitle')}
        invalid={t('staffEvents.titleError', { limit: limits.titleLength })}
        autoCapitalize="words"
        onChangeText={retitle}
      />
      <ChooseOne
        label={t('staffEvents.category')}
        options={eventCategories}
        nameOf={(each) => t(`events.category.${each}`)}
        chosen={category.value}
        onChange={choose}
      />
    </>
  );
}
