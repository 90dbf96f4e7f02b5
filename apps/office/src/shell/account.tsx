import { Button, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';
import { useServices } from '../data/services';
import { discardDrafts } from '../data/tab-drafts';
import { useUser } from '../data/use-user';
import { confirm } from '../ui/confirm';
import { ErrorText } from '../ui/error-text';
import { toast } from '../ui/toast';
import { mayDiscardWork } from '../ui/unsaved-work';
import classes from './shell.module.css';

export function Account() {
  const { api, session } = useServices();
  const { displayName, email, phone } = useUser();
  const navigate = useNavigate();

  // Sign out locally even when the request fails.
  const signOut = useMutation({ mutationFn: api.signOut, onSettled: forgetUser });

  function forgetUser() {
    // The open form must be gone first, or its next render would keep its draft again.
    flushSync(session.forget);
    discardDrafts();

    // The next person to sign in may not be allowed on this page.
    void navigate('/');
  }

  async function leave() {
    if (await mayDiscardWork()) signOut.mutate();
  }

  return (
    <Stack gap="xs" className={classes.account}>
      <Text size="sm" c="dimmed" truncate>
        {displayName ?? email ?? phone}
      </Text>
      <Button variant="default" size="sm" loading={signOut.isPending} onClick={() => void leave()}>
        Sign out
      </Button>
      <SignOutElsewhere />
    </Stack>
  );
}

function SignOutElsewhere() {
  const { api } = useServices();

  const signOut = useMutation({
    mutationFn: api.signOutElsewhere,
    onSuccess: () => toast('Signed out everywhere else'),
  });

  async function askThenSignOut() {
    const agreed = await confirm({
      title: 'Sign out everywhere else?',
      message:
        'Every other computer and phone is signed out of your account, and gets no more of its notifications. You stay signed in here.',
      confirmLabel: 'Sign out',
    });

    if (agreed) signOut.mutate();
  }

  return (
    <>
      <Button
        variant="subtle"
        size="sm"
        px={0}
        loading={signOut.isPending}
        onClick={() => void askThenSignOut()}
      >
        Sign out everywhere else
      </Button>
      <ErrorText error={signOut.error} />
    </>
  );
}
