import { Table } from '@mantine/core';
import { Section } from '../../ui/section';

/** What an importer wants under each heading. */
export function ColumnGuide({ columns }: { columns: Record<string, string> }) {
  return (
    <Section title="Columns">
      <Table>
        <Table.Tbody>
          {Object.entries(columns).map(([heading, meaning]) => (
            <Table.Tr key={heading}>
              <Table.Th scope="row" w="14rem" pl={0} fw={600}>
                {heading}
              </Table.Th>
              <Table.Td>{meaning}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Section>
  );
}
