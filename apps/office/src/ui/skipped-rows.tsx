import { Text } from '@mantine/core';
import type { ImportReport } from '@parish/contract/office';
import { formatCount } from './numbers';
import { ReportTable } from './report-table';

interface SkippedRowsProps {
  rows: ImportReport['skipped'];
  rowLabel: string;
}

export function SkippedRows({ rows, rowLabel }: SkippedRowsProps) {
  return (
    <>
      {commonReasonsOf(rows).map(([reason, count]) => (
        <Text key={reason}>
          {reason}: {formatCount(count)} skipped
        </Text>
      ))}
      <ReportTable
        label="Skipped"
        headings={[rowLabel, 'Why it is skipped']}
        rows={rows.map(({ row, reason }) => [row, reason])}
      />
    </>
  );
}

/** The reasons that many rows share, commonest first. */
function commonReasonsOf(rows: ImportReport['skipped']) {
  const counts = new Map<string, number>();
  for (const { reason } of rows) counts.set(reason, (counts.get(reason) ?? 0) + 1);

  return [...counts].filter(([, count]) => count >= 20).sort(([, a], [, b]) => b - a);
}
