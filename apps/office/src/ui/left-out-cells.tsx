import { Text } from '@mantine/core';
import type { ImportReport } from '@parish/contract/office';
import { figure } from './numbers';
import { ReportTable } from './report-table';

export function LeftOutCells({ cells }: { cells: NonNullable<ImportReport['leftOut']> }) {
  return (
    <>
      <div>
        <Text fw={600}>Cells left out or questioned: {figure(cells.length)}</Text>
        <Text c="dimmed">The rest of each row is kept.</Text>
      </div>
      <ReportTable
        label="Cells left out"
        headings={['Row', 'Column', 'What is wrong']}
        rows={cells.map(({ row, column, reason }) => [row, column, reason])}
      />
    </>
  );
}
