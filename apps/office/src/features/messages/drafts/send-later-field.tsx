import type { MessageForm } from '@parish/editing';
import { useController, type Control } from 'react-hook-form';
import { LaterField } from '../../../ui/later-field';

export function SendLaterField({ control }: { control: Control<MessageForm> }) {
  const { field, fieldState } = useController({ control, name: 'sendAt' });
  const { value, onChange, ref } = field;

  return (
    <LaterField
      label="Send later"
      value={value}
      onChange={onChange}
      isInvalid={fieldState.invalid}
      dateRef={ref}
    />
  );
}
