import { Button, Group, Stack } from '@mantine/core';
import { limits } from '@parish/contract';
import { FileDrop } from '../../../ui/file-drop';
import { ImportProgressBar } from '../../../ui/import-progress-bar';
import { ImportSummary } from '../../../ui/import-summary';
import { UploadError } from '../../../ui/upload-error';
import { ContactPreview } from './contact-preview';
import { ListedGroups } from './listed-groups';
import { useContactImport } from './use-contact-import';

export function ContactFileImport() {
  const contactImport = useContactImport();
  const { preview, read, run, startOver } = contactImport;

  if (run.isPending) return <ImportProgressBar label={`Importing ${run.variables.file.name}…`} />;

  if (run.isSuccess) {
    const report = { ...run.data, columns: undefined };

    return (
      <ImportSummary title={`Imported ${run.variables.file.name}`} report={report} rowLabel="Row">
        <ListedGroups groups={report.groups} />
        <Group>
          <Button variant="default" onClick={startOver}>
            Import another file
          </Button>
        </Group>
      </ImportSummary>
    );
  }

  // Each new preview is mounted afresh, so that its counts take the focus and scroll into view.
  if (preview) {
    const key = JSON.stringify(preview.corrections);

    return <ContactPreview key={key} preview={preview} contactImport={contactImport} />;
  }

  if (read.isPending) return <ImportProgressBar label={`Reading ${read.variables.name}…`} />;

  return (
    <Stack gap="xs">
      <FileDrop
        kind="a CSV or Excel file"
        extensions={['.csv', '.xlsx']}
        megabytes={limits.spreadsheetMegabytes}
        onFile={(file) => read.mutate(file)}
        onRefused={read.reset}
      />
      <UploadError upload={read} />
    </Stack>
  );
}
