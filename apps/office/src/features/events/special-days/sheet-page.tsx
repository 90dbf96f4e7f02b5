import { Alert } from '@mantine/core';
import { EventDate, type DaySheet, type Parish } from '@parish/contract';
import { SheetDraft, useSheetEditor } from '@parish/editing';
import { useParams } from 'react-router';
import { browserDraft } from '../../../data/browser-drafts';
import { useServices } from '../../../data/services';
import { useUser } from '../../../data/use-user';
import { dayName } from '../../../ui/dates';
import { NotFoundPage } from '../../../ui/error-pages';
import { Page } from '../../../ui/page';
import { QueryState } from '../../../ui/query-state';
import { RestoredDraftNotice } from '../../../ui/restored-draft-notice';
import { toast } from '../../../ui/toast';
import { refreshEvents, useParishWithChurches } from '../event-queries';
import { DaySection } from './day-section';
import { sheetKey, useDaySheet } from './queries';
import { SheetSaveBar } from './sheet-save-bar';

const back = { to: '..', label: 'Special days' };

const fromLastYear = 'Last year’s times are filled in. Look them over, then save.';

export function SheetPage() {
  const date = EventDate.safeParse(useParams().date).data;

  return date ? <SheetLoader key={date} date={date} /> : <NotFoundPage />;
}

function SheetLoader({ date }: { date: string }) {
  const sheetQuery = useDaySheet(date);
  const parishQuery = useParishWithChurches();

  return (
    <Page
      title={sheetQuery.data?.name ?? dayName(date)}
      description="What is ticked takes place. The rest stays on the calendar, struck through."
      back={back}
    >
      <QueryState query={sheetQuery}>
        {(sheet) => (
          <QueryState query={parishQuery}>
            {(parish) => <Sheet date={date} sheet={sheet} parish={parish} />}
          </QueryState>
        )}
      </QueryState>
    </Page>
  );
}

function Sheet({ date, sheet, parish }: { date: string; sheet: DaySheet; parish: Parish }) {
  const { api, queryClient, newId } = useServices();
  const draftKey = `parish-office.day.${useUser().id}.${parish.id}.${sheet.date}.v1`;

  const editor = useSheetEditor({
    api,
    newId,
    sheet,
    parishId: parish.id,
    language: 'en',
    storage: browserDraft(draftKey, SheetDraft),
    onOutcome({ latest, isSaved }) {
      queryClient.setQueryData(sheetKey(parish.id, date), latest);
      void refreshEvents(queryClient);
      if (isSaved) toast('Times saved');
    },
  });

  return (
    <>
      <RestoredDraftNotice restored={editor.restored} describe={editor.describe} />
      {editor.isFromLastYear && <Alert color="yellow" title={fromLastYear} />}
      {editor.days.map((day) => (
        <DaySection key={day.date} editor={editor} day={day} parish={parish} />
      ))}
      <SheetSaveBar editor={editor} parish={parish} />
    </>
  );
}
