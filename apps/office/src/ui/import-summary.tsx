import { Stack, Text } from '@mantine/core';
import type { ImportReport } from '@parish/contract/office';
import type { ReactNode } from 'react';
import { ColumnsRead } from './columns-read';
import { formatCount } from './numbers';
import { ReportTable } from './report-table';
import { SkippedRows } from './skipped-rows';

interface ImportSummaryProps {
  title: string;
  report: ImportReport;
  rowLabel: string;
  isPreview?: boolean;
  /** Shown in place of the counts. */
  headline?: string;
  children: ReactNode;
}

export function ImportSummary({
  title,
  report,
  rowLabel,
  isPreview,
  headline,
  children,
}: ImportSummaryProps) {
  const { skipped, leftOut = [], columns = [], timesRead = 0, repeated = 0, noteRows = 0 } = report;
  const { rows: hiddenRows = 0, sheets: hiddenSheets = 0 } = report.hidden ?? {};

  return (
    <Stack>
      <Stack ref={takeFocus} tabIndex={-1} role="status" gap={4} style={{ outline: 'none' }}>
        <Text fw={600}>{title}</Text>
        <Text ff="heading" fz="xl">
          {headline ?? countsOf(report, isPreview)}
        </Text>
        {timesRead > 0 && <Text>Times read from its columns: {formatCount(timesRead)}</Text>}
        {repeated > 0 && <Text>Times that another row already gives: {formatCount(repeated)}</Text>}
        {noteRows > 0 && <Text>Rows read as standing notes: {formatCount(noteRows)}</Text>}
        {hiddenRows > 0 && (
          <Text>Rows hidden in Excel, and left out: {formatCount(hiddenRows)}</Text>
        )}
        {hiddenSheets > 0 && (
          <Text>Sheets hidden in Excel, and left out: {formatCount(hiddenSheets)}</Text>
        )}
        {isPreview && <Text c="dimmed">Nothing has been changed yet.</Text>}
      </Stack>

      {columns.length > 0 && <ColumnsRead columns={columns} />}
      {skipped.length > 0 && <SkippedRows rows={skipped} rowLabel={rowLabel} />}
      {leftOut.length > 0 && <LeftOut parts={leftOut} rowLabel={rowLabel} />}
      {children}
    </Stack>
  );
}

function countsOf(
  { added, updated, removed, unchanged, skipped }: ImportReport,
  isPreview = false,
) {
  const count = (number: number, planned: string, done: string) =>
    `${formatCount(number)} ${isPreview ? planned : done}`;

  const counts = [count(added, 'to add', 'added'), count(updated, 'to update', 'updated')];
  if (removed) counts.push(count(removed, 'to remove', 'removed'));
  if (unchanged) counts.push(count(unchanged, 'unchanged', 'unchanged'));
  counts.push(count(skipped.length, 'to skip', 'skipped'));

  return counts.join(', ');
}

/** Takes the focus, since the button that had it has been unmounted. */
function takeFocus(element: HTMLElement | null): void {
  element?.focus();
}

interface LeftOutProps {
  parts: NonNullable<ImportReport['leftOut']>;
  rowLabel: string;
}

const sheetWords = { parts: 'Cells', part: 'Column', whole: 'row' };
const calendarWords = { parts: 'Details', part: 'Detail', whole: 'event' };

function LeftOut({ parts, rowLabel }: LeftOutProps) {
  const words = rowLabel === 'Row' ? sheetWords : calendarWords;

  return (
    <>
      <div>
        <Text fw={600}>
          {words.parts} left out or questioned: {formatCount(parts.length)}
        </Text>
        <Text c="dimmed">The rest of each {words.whole} is kept.</Text>
      </div>
      <ReportTable
        label={`${words.parts} left out`}
        headings={[rowLabel, words.part, 'What is wrong']}
        rows={parts.map(({ row, column, reason }) => [row, column, reason])}
      />
    </>
  );
}
