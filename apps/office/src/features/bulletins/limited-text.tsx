import { TextInput } from '@mantine/core';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { formatCount } from '../../ui/numbers';

interface LimitedTextProps {
  label: string;
  /** For a field whose purpose is plain from where it stands. */
  hideLabel?: boolean;
  value: string | undefined;
  limit: number;
  /** Makes it a field of several lines, which grows with its text. */
  minRows?: number;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

/** Text past the limit is marked. `maxLength` would cut what is pasted without a word. */
export function LimitedText({
  label,
  hideLabel,
  value = '',
  limit,
  minRows,
  autoFocus,
  onChange,
}: LimitedTextProps) {
  const field = {
    ...(hideLabel ? { 'aria-label': label } : { label }),
    value,
    autoFocus,
    error: value.length > limit && `Shorten this to ${formatCount(limit)} characters.`,
    onChange: (event: { target: { value: string } }) => onChange(event.target.value),
  };

  return minRows ? <GrowingTextarea minRows={minRows} {...field} /> : <TextInput {...field} />;
}
