import type { ImportReport } from '@parish/contract/office';
import { ReportTable } from './report-table';

interface SkippedRowsProps {
  rows: ImportReport['skipped'];
  rowLabel: string;
}

export function SkippedRows({ rows, rowLabel }: SkippedRowsProps) {
  return (
    <ReportTable
      label="Skipped"
      headings={[rowLabel, 'Why it is skipped']}
      rows={rows.map(({ row, reason }) => [row, reason])}
    />
  );
}
