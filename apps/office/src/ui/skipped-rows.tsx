import { Table } from '@mantine/core';
import type { ImportReport } from '@parish/contract/office';
import { useState } from 'react';
import { PageNumbers } from './page-numbers';
import { ScrollingTable } from './scrolling-table';

const rowsPerPage = 100;

/** In pages, because a parish's census has thousands of children, and each is skipped. */
export function SkippedRows({
  rows,
  rowLabel,
}: {
  rows: ImportReport['skipped'];
  rowLabel: string;
}) {
  const [page, setPage] = useState(1);
  const shown = rows.slice((page - 1) * rowsPerPage, page * rowsPerPage);

  return (
    <>
      <ScrollingTable key={page} label="Skipped">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w="6rem">{rowLabel}</Table.Th>
            <Table.Th>Why it is skipped</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {shown.map(({ row, reason }, index) => (
            <Table.Tr key={index}>
              <Table.Td>{row}</Table.Td>
              <Table.Td>{reason}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </ScrollingTable>
      <PageNumbers total={Math.ceil(rows.length / rowsPerPage)} value={page} onChange={setPage} />
    </>
  );
}
