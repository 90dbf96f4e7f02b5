import { limits } from '@parish/contract';
import type { MessageForm } from '@parish/editing';
import { useWatch, type Control } from 'react-hook-form';
import { TextAreaField, TextField } from '../../ui/fields';
import { formatCount } from '../../ui/numbers';

export function MessageFields({ control }: { control: Control<MessageForm> }) {
  const { length } = useWatch({ control, name: 'body' }).trim();

  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <TextAreaField
        control={control}
        name="body"
        label="Message"
        minRows={5}
        description={`${formatCount(length)} of ${formatCount(limits.messageLength)} characters`}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
      />
    </>
  );
}
