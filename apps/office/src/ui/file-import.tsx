import { Button, Group, Stack } from '@mantine/core';
import type { ImportProgress, ImportReport } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorText } from './error-text';
import { FileDrop, type FileDropProps } from './file-drop';
import { ImportProgressBar } from './import-progress-bar';
import { ImportSummary } from './import-summary';
import { UploadError } from './upload-error';

interface FileImportProps<Report> extends Omit<FileDropProps, 'onFile' | 'onRefused'> {
  send: (file: File, options: { dryRun: boolean }) => Promise<Report>;
  /** Refresh here whatever the import changed. */
  onImported: (report: Report) => unknown;
  /** What the preview says, where counts of rows would mean nothing. */
  previewHeadline?: (report: Report) => string;
  /** What else a report has to show, below its counts. */
  details?: (report: Report) => ReactNode;
  /** What the numbers of skipped entries count, where that is not rows. */
  rowLabel?: string;
  /** For an import that is long enough to say how far it has come. */
  progress?: ImportProgress;
}

/** Takes a file, previews what importing it would do, and imports it once the user agrees. */
export function FileImport<Report extends ImportReport>({
  send,
  onImported,
  previewHeadline,
  details,
  rowLabel = 'Row',
  progress,
  ...drop
}: FileImportProps<Report>) {
  const preview = useMutation({ mutationFn: (file: File) => send(file, { dryRun: true }) });
  const run = useMutation({
    mutationFn: (file: File) => send(file, { dryRun: false }),
    onSuccess: (report) => onImported(report),
  });

  function startOver() {
    preview.reset();
    run.reset();
  }

  if (preview.isPending)
    return <ImportProgressBar progress={progress} label={`Reading ${preview.variables.name}…`} />;
  if (run.isPending)
    return <ImportProgressBar progress={progress} label={`Importing ${run.variables.name}…`} />;

  if (run.isSuccess) {
    return (
      <ImportSummary title={`Imported ${run.variables.name}`} report={run.data} rowLabel={rowLabel}>
        {details?.(run.data)}
        <Group>
          <Button variant="default" onClick={startOver}>
            Import another file
          </Button>
        </Group>
      </ImportSummary>
    );
  }

  if (preview.isSuccess) {
    const file = preview.variables;

    return (
      <ImportSummary
        title={`Preview of ${file.name}`}
        report={preview.data}
        headline={previewHeadline?.(preview.data)}
        rowLabel={rowLabel}
        isPreview
      >
        {details?.(preview.data)}
        <ErrorText error={run.error} />
        <Group gap="sm">
          <Button onClick={() => run.mutate(file)}>Import</Button>
          <Button variant="default" onClick={startOver}>
            Choose another file
          </Button>
        </Group>
      </ImportSummary>
    );
  }

  return (
    <Stack gap="xs">
      <FileDrop {...drop} onFile={(file) => preview.mutate(file)} onRefused={preview.reset} />
      <UploadError upload={preview} />
    </Stack>
  );
}
