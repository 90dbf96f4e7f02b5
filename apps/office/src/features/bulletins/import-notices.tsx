import { Alert, List } from '@mantine/core';
import { BulletinImportReport } from '@parish/contract/office';
import { daysBetween } from '@parish/liturgy/dates';
import { useLocation } from 'react-router';
import { useParishToday } from '../../data/use-parish-today';
import { fullDate } from '../../ui/dates';

const mostDaysBehind = 6;
const mostDaysAhead = 28;

/** The part of an import's report that the draft does not hold. It comes as the location's state. */
export const ImportNotes = BulletinImportReport.pick({
  editionDate: true,
  skipped: true,
  struckOut: true,
});

export function ImportNotices() {
  const today = useParishToday();
  const notes = ImportNotes.safeParse(useLocation().state).data;
  if (!notes) return null;

  const { editionDate, skipped, struckOut = [] } = notes;
  const dateWarning = dateWarningOf(editionDate, today);

  return (
    <>
      {dateWarning && (
        <Alert role="status" color="yellow" title="Check the date">
          {dateWarning}
        </Alert>
      )}
      <ListNotice title="Struck out in the document, so left out" items={struckOut} />
      <ListNotice
        title="Pictures that were left out"
        items={skipped.map(({ row, reason }) => `Picture ${row}: ${reason}`)}
      />
    </>
  );
}

/** Readers see the edition with the latest date first, so a wrong file or a mistyped year matters. */
function dateWarningOf(date: string | null, today: string): string | undefined {
  if (!date) return 'No date was found in the file, so the draft was given the coming Sunday’s.';

  const daysAhead = daysBetween(today, date);
  const dated = `The file is dated ${fullDate(date)}`;
  if (daysAhead < -mostDaysBehind) return `${dated}, which has passed.`;

  return daysAhead > mostDaysAhead ? `${dated}, which is more than four weeks away.` : undefined;
}

function ListNotice({ title, items }: { title: string; items: string[] }) {
  if (items.length === 0) return null;

  return (
    <Alert role="status" color="yellow" title={title}>
      <List size="sm">
        {items.map((item, index) => (
          <List.Item key={index}>{item}</List.Item>
        ))}
      </List>
    </Alert>
  );
}
