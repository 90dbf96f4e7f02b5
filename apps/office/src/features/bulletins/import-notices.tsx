import { Alert, List } from '@mantine/core';
import { BulletinImportReport } from '@parish/contract/office';
import { useLocation } from 'react-router';

/** The part of an import's report that the draft does not hold. It comes as the location's state. */
export const ImportNotes = BulletinImportReport.pick({
  editionDate: true,
  skipped: true,
  struckOut: true,
});

export function ImportNotices() {
  const notes = ImportNotes.safeParse(useLocation().state).data;
  if (!notes) return null;

  const { editionDate, skipped, struckOut = [] } = notes;

  return (
    <>
      {editionDate === null && (
        <Alert role="status" color="yellow" title="Check the date">
          No date was found in the file, so the draft was given the coming Sunday’s.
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
