import type { ComponentProps } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './text-field';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error'
> {
  /** From `useForm({ resolver: zodResolver(aContractSchema) })`. */
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What to say when the text breaks any rule, in place of the general wording. */
  invalid?: string;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  invalid,
  onChangeText,
  ...input
}: Props<Values, Parsed>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const text = String(value ?? '');

  // A schema's own messages are English and written for the API, so only the kind of fault is used.
  function errorMessage() {
    if (!fieldState.error) return undefined;
    if (invalid) return invalid;
    if (text.trim() === '') return t('errors.field.empty');
    if (fieldState.error.type === 'too_big') return t('errors.field.tooLong');

    return t('errors.field.invalid');
  }

  function change(typed: string) {
    onChange(typed);
    onChangeText?.(typed);
  }

  return (
    <TextField
      {...input}
      // Lets the form focus its first invalid field, which may be off the screen.
      ref={ref}
      value={text}
      onChangeText={change}
      onBlur={onBlur}
      error={errorMessage()}
    />
  );
}
