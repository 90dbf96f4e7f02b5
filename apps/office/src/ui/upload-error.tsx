import { Button, Group } from '@mantine/core';
import { ApiError, UnreachableError } from '@parish/client';
import type { UseMutationResult } from '@tanstack/react-query';
import { ErrorText } from './error-text';

interface UploadErrorProps<Reply> {
  upload: UseMutationResult<Reply, Error, File>;
}

/** Says why a file was not taken. If the server was busy or out of reach, it offers another try. */
export function UploadError<Reply>({ upload }: UploadErrorProps<Reply>) {
  if (!upload.isError) return null;

  const { error, variables: file } = upload;
  const wasBusy = error instanceof ApiError && error.code === 'busy';

  return (
    <Group gap="sm">
      <ErrorText error={error} />
      {(wasBusy || error instanceof UnreachableError) && (
        <Button variant="default" onClick={() => upload.mutate(file)}>
          Try again
        </Button>
      )}
    </Group>
  );
}
