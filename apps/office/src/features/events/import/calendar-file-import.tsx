import { Checkbox } from '@mantine/core';
import { calendarLimits, type CalendarReport } from '@parish/contract/office';
import { useState } from 'react';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { FileImport } from '../../../ui/file-import';
import { refreshEvents } from '../event-queries';
import { Disagreements } from './disagreements';
import { MissingEvents } from './missing-events';
import { NewTitles } from './new-titles';

export function CalendarFileImport() {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const [removeMissing, setRemoveMissing] = useState(false);

  function preview(file: File) {
    setRemoveMissing(false);
    return api.importCalendar(parish.id, file, { dryRun: true, titles: true });
  }

  /** Only the preview offers to remove anything. */
  async function run(file: File): Promise<CalendarReport> {
    const report = await api.importCalendar(parish.id, file, { removeMissing });

    return { ...report, missing: undefined };
  }

  const details = (report: CalendarReport) => (
    <>
      <Disagreements disagreements={report.disagreements} />
      <NewTitles report={report} />
      {report.missing && (
        <>
          <MissingEvents events={report.missing} />
          <Checkbox
            label="Remove what is no longer in the file"
            description="Otherwise parishioners still see it."
            checked={removeMissing}
            onChange={({ target }) => setRemoveMissing(target.checked)}
          />
        </>
      )}
    </>
  );

  return (
    <FileImport
      kind="a calendar file (.ics)"
      extensions={['.ics']}
      megabytes={calendarLimits.megabytes}
      rowLabel="Line"
      send={(file, { dryRun }) => (dryRun ? preview(file) : run(file))}
      details={details}
      onImported={() => refreshEvents(queryClient)}
    />
  );
}
