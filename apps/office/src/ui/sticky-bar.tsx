import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './sticky-bar.module.css';

/** Keeps a long page's Save button at the bottom of the window. */
export function StickyBar({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" className={classes.bar}>
      {children}
    </Stack>
  );
}
