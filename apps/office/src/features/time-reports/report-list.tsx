import { Button, Group, Text } from '@mantine/core';
import type { TimeReport } from '@parish/contract';
import type { ComponentType } from 'react';
import { Link } from 'react-router';
import { ErrorText } from '../../ui/error-text';
import { useMarkDone } from './use-reports';

interface ReportListProps {
  parishId: string;
  reports: TimeReport[];
  /** The page on which the reader changes this parish's times. */
  timesPath: string;
  /** Formats the time at which a report was sent. */
  When: ComponentType<{ instant: string }>;
}

/** One parish's waiting reports, for its staff and for the publisher. */
export function ReportList({ parishId, reports, timesPath, When }: ReportListProps) {
  const markDone = useMarkDone(parishId);
  const areSeveral = reports.length > 1;

  return (
    <>
      {reports.map(({ id, text, reportedAt }) => (
        <Group key={id} justify="space-between" align="flex-start" wrap="nowrap">
          <div>
            <Text id={id} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
              “{text}”
            </Text>
            <Text size="sm" c="dimmed">
              <When instant={reportedAt} />
            </Text>
          </div>
          {areSeveral && (
            <Button
              variant="subtle"
              size="compact-md"
              flex="none"
              aria-describedby={id}
              onClick={() => markDone.mutate([id])}
            >
              Done
            </Button>
          )}
        </Group>
      ))}

      <Group gap="sm">
        <Button component={Link} to={timesPath}>
          Check the times
        </Button>
        <Button
          variant="default"
          loading={markDone.isPending}
          onClick={() => markDone.mutate(reports.map(({ id }) => id))}
        >
          {areSeveral ? 'Mark all done' : 'Mark done'}
        </Button>
      </Group>
      <ErrorText error={markDone.error} />
    </>
  );
}
