import { Box, Button, Group, Stack } from '@mantine/core';
import { bulletinFileMegabytes, type BulletinImportProgress } from '@parish/contract/office';
import { Navigate } from 'react-router';
import { FileDrop } from '../../ui/file-drop';
import { ImportProgressBar } from '../../ui/import-progress-bar';
import { UploadError } from '../../ui/upload-error';
import { ImportNotes } from './import-notices';
import { useBulletinImport } from './use-bulletin-import';

/** Makes a draft of a PDF or a Word document, and opens it. */
export function BulletinDrop() {
  const { upload, sentBytes, reading, cancel } = useBulletinImport();

  if (upload.isSuccess) {
    return <Navigate to={upload.data.draftId} state={ImportNotes.parse(upload.data.report)} />;
  }

  if (upload.isPending) {
    return (
      <Group px="md" py="xl" bg="var(--raised)" bd="1px solid var(--hairline)">
        <Box flex={1} miw={0}>
          <ImportProgressBar {...stageOf(upload.variables, sentBytes, reading)} />
        </Box>
        <Button variant="default" autoFocus onClick={cancel}>
          Cancel
        </Button>
      </Group>
    );
  }

  return (
    <Stack gap="xs">
      <FileDrop
        kind="your bulletin’s PDF or Word file"
        extensions={['.pdf', '.docx']}
        megabytes={bulletinFileMegabytes}
        onFile={(file) => upload.mutate(file)}
        onRefused={upload.reset}
      />
      <UploadError upload={upload} />
    </Stack>
  );
}

function stageOf(file: File, sentBytes: number, reading: BulletinImportProgress['progress']) {
  if (sentBytes < file.size) {
    return { label: `Sending ${file.name}…`, progress: { done: sentBytes, total: file.size } };
  }
  if (!reading) return { label: `Reading ${file.name}…` };

  const { pagesRead: done, pageCount: total } = reading;
  const label = done < total ? `Reading page ${done + 1} of ${total}…` : 'Making the draft…';

  return { label, progress: { done, total } };
}
