import { Textarea } from '@mantine/core';
import type { ComponentProps } from 'react';

// Mantine's `autosize` lays the page out twice for each field, which is slow in a long bulletin.
const growsByItself = CSS.supports('field-sizing', 'content');

export type GrowingTextareaProps = ComponentProps<typeof Textarea>;

/** A field of several lines, as tall as its text. */
export function GrowingTextarea({ minRows = 3, maxRows, ...props }: GrowingTextareaProps) {
  if (!growsByItself) return <Textarea autosize minRows={minRows} maxRows={maxRows} {...props} />;

  const input = {
    fieldSizing: 'content',
    // A long web address must not widen it.
    contain: 'inline-size',
    minHeight: heightOf(minRows),
    maxHeight: maxRows && heightOf(maxRows),
  } as const;

  return <Textarea styles={{ input }} {...props} />;
}

/** The lines, the padding and the border. */
function heightOf(rows: number): string {
  return `calc(${rows}lh + 2 * var(--input-padding-y) + 2px)`;
}
