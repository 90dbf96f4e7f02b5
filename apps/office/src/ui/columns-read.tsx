import { Text } from '@mantine/core';
import type { ImportReport } from '@parish/contract/office';

export function ColumnsRead({ columns }: { columns: NonNullable<ImportReport['columns']> }) {
  const read = columns.flatMap(({ heading, readAs }) => (readAs ? describe(heading, readAs) : []));
  const unread = columns.filter(({ readAs }) => !readAs).map(({ heading }) => heading);

  return (
    <div>
      <Text>
        <b>Columns read:</b> {read.join(', ')}
      </Text>
      {unread.length > 0 && (
        <Text>
          <b>Not read:</b> {unread.join(', ')}
        </Text>
      )}
    </div>
  );
}

/** "Tel (as phone)", or the heading alone where it is the column's own name. */
function describe(heading: string, column: string): string {
  const name = column.replace(/[A-Z]/g, ' $&').toLowerCase();

  return heading.toLowerCase() === name ? heading : `${heading} (as ${name})`;
}
