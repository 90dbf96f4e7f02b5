import type { MessageForm } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { LaterField } from '../../../ui/later-field';

export function SendLaterField({ control }: { control: Control<MessageForm> }) {
  const { field, fieldState } = useController({ control, name: 'sendAt' });

  return (
    <LaterField
      label="Send later"
      value={field.value}
      onChange={field.onChange}
      isInvalid={fieldState.invalid}
    />
  );
}
