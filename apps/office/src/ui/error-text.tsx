import { Text } from '@mantine/core';
import { ApiError, ReplyMismatchError, UnreachableError } from '@parish/client';

/** Says why a request failed, or shows the given words. It draws nothing without an error. */
export function ErrorText({ error }: { error: Error | string | null | undefined }) {
  if (!error) return null;

  return (
    <Text role="alert" c="var(--mantine-color-error)">
      {describeError(error)}
    </Text>
  );
}

function describeError(error: Error | string): string {
  if (typeof error === 'string') return error;
  if (error instanceof ApiError) return error.message;
  if (error instanceof UnreachableError) {
    return 'The server could not be reached. Check your connection and try again.';
  }
  if (error instanceof ReplyMismatchError) {
    return 'The server’s reply could not be read. Reload this page.';
  }
  return 'Something went wrong. Try again.';
}
