import { Table } from '@mantine/core';
import { useState } from 'react';
import { PageNumbers } from './page-numbers';
import { ScrollingTable } from './scrolling-table';

const rowsPerPage = 100;

interface ReportTableProps {
  label: string;
  /** The first column is narrow: it holds the number of a row of the file. */
  headings: string[];
  rows: (string | number)[][];
}

/** In pages, because a parish's census has thousands of children, and each is skipped. */
export function ReportTable({ label, headings, rows }: ReportTableProps) {
  const [page, setPage] = useState(1);
  const shown = rows.slice((page - 1) * rowsPerPage, page * rowsPerPage);

  return (
    <>
      <ScrollingTable key={page} label={label}>
        <Table.Thead>
          <Table.Tr>
            {headings.map((heading, column) => (
              <Table.Th key={heading} w={column === 0 ? '6rem' : undefined}>
                {heading}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {shown.map((cells, index) => (
            <Table.Tr key={index}>
              {cells.map((cell, column) => (
                <Table.Td key={column}>{cell}</Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </ScrollingTable>
      <PageNumbers total={Math.ceil(rows.length / rowsPerPage)} value={page} onChange={setPage} />
    </>
  );
}
