import { Alert, Badge, Button, Group, Stack, Text } from '@mantine/core';
import { bulletinPagePath, type BulletinSummary } from '@parish/contract';
import { useEmailing, type OpenEdition } from '@parish/editing';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useServices } from '../../data/services';
import { confirm } from '../../ui/confirm';
import { clockTime, dateAndTime, shortDay } from '../../ui/dates';
import { ErrorText } from '../../ui/error-text';
import { PublicLink } from '../../ui/public-link';
import { bulletinKey, showAsSaved } from './queries';
import { reachWords } from './reach-words';

export function StageBadge({ bulletin: { status, schedule } }: { bulletin: BulletinSummary }) {
  if (schedule) {
    return (
      <Badge size="lg" color="violet">
        Scheduled: {shortDay(schedule.publishAt)}, {clockTime(schedule.publishAt)}
      </Badge>
    );
  }

  return (
    <Badge size="lg" color={status === 'draft' ? 'yellow' : 'green'}>
      {status === 'draft' ? 'Draft' : 'Published'}
    </Badge>
  );
}

/** When a scheduled edition goes, or where a published one has gone. */
export function PublicationStatus(edition: OpenEdition) {
  const { id, parishId, status, schedule, emailId } = edition.bulletin;

  if (schedule) {
    return (
      <Alert
        role="status"
        variant="default"
        title={`Scheduled for ${dateAndTime(schedule.publishAt)}`}
      >
        It will be published {schedule.email && !emailId && 'and emailed '}as it was last saved.
        Until then, only staff can see it.
      </Alert>
    );
  }
  if (status === 'draft') return null;

  return (
    <Stack>
      <PublicLink label="Public page, to share or print" path={bulletinPagePath(id)} />
      {emailId ? (
        <EmailRow title="Emailed to the parish’s list" detail="A correction sends no second email.">
          <Button
            variant="default"
            flex="none"
            component={Link}
            to={`/parishes/${parishId}/messages/${emailId}`}
          >
            See the report
          </Button>
        </EmailRow>
      ) : (
        <NotEmailed {...edition} />
      )}
    </Stack>
  );
}

function NotEmailed(edition: OpenEdition) {
  const { api, queryClient } = useServices();
  const { reach, isChanged, isPending, error, send } = useEmailing(edition, {
    api,
    showAsSaved: (saved) => showAsSaved(queryClient, saved),
    reload: () => queryClient.invalidateQueries({ queryKey: bulletinKey(edition.bulletin.id) }),
  });

  async function ask() {
    const message = reachWords(reach);

    if (await confirm({ title: 'Email this edition?', message, confirmLabel: 'Send' })) send();
  }

  return (
    <>
      <EmailRow
        title="Not emailed"
        detail={isChanged ? 'Save your correction first.' : reachWords(reach)}
      >
        <Button
          variant="default"
          flex="none"
          loading={isPending}
          disabled={isChanged || reach === 0}
          onClick={() => void ask()}
        >
          Email this edition
        </Button>
      </EmailRow>
      <ErrorText error={error} />
    </>
  );
}

interface EmailRowProps {
  title: string;
  detail: string;
  children: ReactNode;
}

function EmailRow({ title, detail, children }: EmailRowProps) {
  return (
    <Group role="group" aria-label="Email" justify="space-between" wrap="nowrap">
      <div>
        <Text fw={600}>{title}</Text>
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      </div>
      {children}
    </Group>
  );
}
