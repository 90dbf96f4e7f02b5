import { Alert, Text } from '@mantine/core';
import type { Audiences } from '@parish/editing';
import { useGrant } from '../../data/use-grant';
import { EmailPrompt } from '../details/email-prompt';

const list = new Intl.ListFormat('en-US');

/** Says where replies will go, and asks for an address where a parish has none. */
export function RepliesNote({ audiences }: { audiences: Audiences }) {
  const { parish, role } = useGrant();
  const { replyTo, parishesWithoutEmail } = audiences;

  return (
    <>
      {replyTo.length > 0 && parishesWithoutEmail.length === 0 && (
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          Replies go to {list.format(replyTo)}.
        </Text>
      )}
      {parishesWithoutEmail.map(({ parishId, parishName }) =>
        parishId === parish.id && role === 'admin' ? (
          <EmailPrompt key={parishId} parishId={parishId} />
        ) : (
          <Alert key={parishId} role="note" color="yellow">
            People cannot reply to emails from {parishName} until an admin gives it an email, under
            Parish details.
          </Alert>
        ),
      )}
    </>
  );
}
