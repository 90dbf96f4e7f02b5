import { TextInput } from '@mantine/core';
import { useEffect, useRef, type SyntheticEvent } from 'react';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { formatCount } from '../../ui/numbers';

export interface Caret {
  offset: number;
}

type TextElement = HTMLInputElement & HTMLTextAreaElement;

interface LimitedTextProps {
  label: string;
  /** For a field whose purpose is plain from where it stands. */
  hideLabel?: boolean;
  value: string | undefined;
  limit: number;
  /** Makes it a field of several lines, which grows with its text. */
  minRows?: number;
  autoFocus?: boolean;
  /** Each new one moves the focus to that place in the text. */
  caret?: Caret;
  onChange: (value: string) => void;
  onCursor?: (offset: number) => void;
}

/** Text past the limit is marked. `maxLength` would cut what is pasted without a word. */
export function LimitedText({
  label,
  hideLabel,
  value = '',
  limit,
  minRows,
  autoFocus,
  caret,
  onChange,
  onCursor,
}: LimitedTextProps) {
  const ref = useRef<TextElement>(null);

  useEffect(() => {
    if (!caret) return;

    ref.current?.focus();
    ref.current?.setSelectionRange(caret.offset, caret.offset);
  }, [caret]);

  const field = {
    ref,
    ...(hideLabel ? { 'aria-label': label } : { label }),
    value,
    autoFocus,
    error: value.length > limit && `Shorten this to ${formatCount(limit)} characters.`,
    onChange: (event: { target: { value: string } }) => onChange(event.target.value),
    onSelect: ({ currentTarget }: SyntheticEvent<{ selectionStart: number | null }>) =>
      onCursor?.(currentTarget.selectionStart ?? 0),
  };

  return minRows ? <GrowingTextarea minRows={minRows} {...field} /> : <TextInput {...field} />;
}
