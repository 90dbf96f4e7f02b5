import { Button, Text } from '@mantine/core';
import { Link, Navigate, useSearchParams } from 'react-router';
import { ErrorText } from '../../ui/error-text';
import { StandalonePage } from '../../ui/standalone-page';
import { useSignIn } from './use-sign-in';

/** Mail scanners open links and run their scripts, so signing in takes a button press. */
export function LinkPage() {
  const [search] = useSearchParams();
  const signIn = useSignIn();

  const linkToken = search.get('token');
  if (!linkToken || signIn.isSuccess) return <Navigate to="/" replace />;

  return (
    <StandalonePage title="Sign in on this computer">
      <Text c="dimmed">Go on only if you asked for this email yourself.</Text>
      <ErrorText error={signIn.error} />
      <Button loading={signIn.isPending} onClick={() => signIn.mutate({ linkToken })}>
        Sign in
      </Button>
      <Button component={Link} to="/" variant="subtle">
        Get a new code
      </Button>
    </StandalonePage>
  );
}
