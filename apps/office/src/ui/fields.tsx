// Mantine's inputs, bound to a form. The contract's messages are written to follow a field's label.
import {
  Checkbox,
  NativeSelect,
  NumberInput,
  TextInput,
  type CheckboxProps,
  type NativeSelectProps,
  type NumberInputProps,
  type TextInputProps,
} from '@mantine/core';
import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { GrowingTextarea, type GrowingTextareaProps } from './growing-textarea';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

function useField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;

  return { ...field, value: field.value ?? '', error: message && `${label} ${message}` };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  ...props
}: Binding<Values, Output> & TextInputProps) {
  return <TextInput {...useField({ control, ...props })} {...props} />;
}

export function TextAreaField<Values extends FieldValues, Output>({
  control,
  ...props
}: Binding<Values, Output> & GrowingTextareaProps) {
  return <GrowingTextarea {...useField({ control, ...props })} {...props} />;
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  ...props
}: Binding<Values, Output> & NativeSelectProps) {
  return <NativeSelect {...useField({ control, ...props })} {...props} />;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  ...props
}: Binding<Values, Output> & NumberInputProps) {
  const { value, onChange, ...field } = useField({ control, ...props });

  // Mantine reports "89.70" and long decimals as text. The form gets the number that they spell.
  const [typed, setTyped] = useState<string | number>('');
  const shown = (numberIn(typed) ?? '') === value ? typed : value;

  function change(entry: string | number) {
    setTyped(entry);
    onChange(numberIn(entry));
  }

  return <NumberInput hideControls value={shown} onChange={change} {...field} {...props} />;
}

function numberIn(entry: string | number): number | null {
  const number = Number.parseFloat(String(entry));
  return Number.isNaN(number) ? null : number;
}

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  ...props
}: Binding<Values, Output> & CheckboxProps) {
  const { value, ...field } = useField({ control, ...props });

  return <Checkbox size="md" checked={Boolean(value)} {...field} {...props} />;
}
