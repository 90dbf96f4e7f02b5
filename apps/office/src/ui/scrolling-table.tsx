import { Paper, Table } from '@mantine/core';
import type { ReactNode } from 'react';

/** A table of any length in a box that the keyboard can scroll. */
export function ScrollingTable({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Paper
      withBorder
      role="region"
      aria-label={label}
      tabIndex={0}
      mah="20rem"
      style={{ overflow: 'auto' }}
    >
      <Table stickyHeader verticalSpacing="xs" horizontalSpacing="sm">
        {children}
      </Table>
    </Paper>
  );
}
