import { Button, Group } from '@mantine/core';
import { ApiError } from '@parish/client';
import type { UseMutationResult } from '@tanstack/react-query';
import { ErrorText } from './error-text';

interface UploadErrorProps<Reply> {
  upload: UseMutationResult<Reply, Error, File>;
}

/** Says why a file was not taken. If the server was only busy, it offers to send it again. */
export function UploadError<Reply>({ upload }: UploadErrorProps<Reply>) {
  if (!upload.isError) return null;

  const { error, variables: file } = upload;
  const wasBusy = error instanceof ApiError && error.code === 'busy';

  return (
    <Group gap="sm">
      <ErrorText error={error} />
      {wasBusy && (
        <Button variant="default" onClick={() => upload.mutate(file)}>
          Try again
        </Button>
      )}
    </Group>
  );
}
