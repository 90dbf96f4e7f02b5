import { Stack } from '@mantine/core';
import type { BaseSyntheticEvent, ReactNode } from 'react';

interface FormProps {
  onSubmit: (event: BaseSyntheticEvent) => Promise<unknown>;
  children: ReactNode;
}

/** A column of fields, checked by our schemas and not by the browser. */
export function Form({ onSubmit, children }: FormProps) {
  return (
    <form noValidate onSubmit={(event) => void onSubmit(event)}>
      <Stack>{children}</Stack>
    </form>
  );
}
