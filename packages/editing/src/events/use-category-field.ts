import { guessCategory, type EventCategory } from '@parish/contract';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { EventDraft } from './event-draft';

/** A new event's category is guessed from its title, until the user chooses one. */
export function useCategoryField(control: Control<EventDraft>) {
  const { field } = useController({ control, name: 'category' });
  const title = useWatch({ control, name: 'title' });
  const [followsTitle, setFollowsTitle] = useState(title === '');

  function followTitle(typed: string) {
    // A draft that is restored may bring a category that was chosen earlier.
    const wasGuessed = title === '' || field.value === guessCategory(title);

    if (followsTitle && wasGuessed) field.onChange(guessCategory(typed));
  }

  function choose(chosen: EventCategory) {
    setFollowsTitle(false);
    field.onChange(chosen);
  }

  return { category: field.value, followTitle, choose };
}
