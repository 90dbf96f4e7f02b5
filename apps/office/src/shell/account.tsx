import { Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';
import { useServices } from '../data/services';
import { discardDrafts } from '../data/tab-drafts';
import { useUser } from '../data/use-user';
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
    <div className={classes.account}>
      <Text size="sm" c="dimmed" truncate mb="xs">
        {displayName ?? email ?? phone}
      </Text>
      <Button variant="default" size="sm" loading={signOut.isPending} onClick={() => void leave()}>
        Sign out
      </Button>
    </div>
  );
}
