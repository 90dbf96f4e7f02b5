import { guessOccasion } from '@parish/contract';
import { useController, useWatch, type Control } from 'react-hook-form';
import type { EventDraft } from './event-draft';

/** Whether an event is an occasion follows its title, until the user says. */
export function useOccasionField(control: Control<EventDraft>) {
  const { field } = useController({ control, name: 'occasion' });
  const title = useWatch({ control, name: 'title' });

  return {
    isOccasion: field.value ?? guessOccasion(title),
    setIsOccasion: (chosen: boolean) => field.onChange(chosen),
  };
}
