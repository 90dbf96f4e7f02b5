import { Button, Group, Table, Text } from '@mantine/core';
import type { ScheduleImport } from '@parish/contract/office';
import { ErrorText } from '../../ui/error-text';
import { GrowingTextarea } from '../../ui/growing-textarea';
import { ScrollingTable } from '../../ui/scrolling-table';
import { Section } from '../../ui/section';
import type { useScheduleEditor } from './use-schedule-editor';

const example =
  'Sat 4pm; Sun 8, 10:30 (Spanish)\nMon–Fri 8am\nConfession: Sat 3–3:45pm, or by appointment';

export function PasteSection({ editor }: { editor: ReturnType<typeof useScheduleEditor> }) {
  const { draft, type, read, reading, isUnread } = editor;

  return (
    <Section title="Paste your schedule">
      <GrowingTextarea
        aria-label="Your schedule"
        description="Copy it from your website or bulletin, in English or Spanish. Nothing changes until you save."
        placeholder={example}
        maxRows={12}
        value={draft.text}
        onChange={({ target }) => type(target.value)}
      />
      <Group>
        <Button
          variant={isUnread ? 'filled' : 'default'}
          disabled={draft.text.trim() === ''}
          loading={reading.isPending}
          onClick={() => void read()}
        >
          Read it
        </Button>
      </Group>
      <ErrorText error={reading.error} />
      {reading.data && (
        <Text
          ref={bringToTop}
          tabIndex={-1}
          role="status"
          fw={600}
          pt="md"
          style={{ outline: 'none' }}
        >
          {summaryOf(reading.data)}
        </Text>
      )}
      {draft.unread.length > 0 && <UnreadLines lines={draft.unread} />}
    </Section>
  );
}

/** Under a long text, the times that were read would lie out of sight while Save is in reach. */
function bringToTop(summary: HTMLElement | null): void {
  summary?.focus();
  summary?.scrollIntoView();
}

function summaryOf({ added, updated, unchanged = 0, removed }: ScheduleImport): string {
  const count = added + updated + unchanged;
  if (count === 0) return 'No times were found in this text.';

  const found = `Found ${countOfTimes(count)}, ${added} new.`;

  return removed
    ? `${found} Saving will remove ${countOfTimes(removed)}, struck through below.`
    : `${found} Check them below.`;
}

function countOfTimes(count: number): string {
  return count === 1 ? '1 time' : `${count} times`;
}

function UnreadLines({ lines }: { lines: ScheduleImport['skipped'] }) {
  return (
    <ScrollingTable label="Not read">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="4rem">Line</Table.Th>
          <Table.Th>Not read</Table.Th>
          <Table.Th>Why</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {lines.map(({ row, text, reason }, index) => (
          <Table.Tr key={index}>
            <Table.Td>{row}</Table.Td>
            <Table.Td>{text}</Table.Td>
            <Table.Td>{reason}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </ScrollingTable>
  );
}
