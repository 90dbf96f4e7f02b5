import { Anchor, Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
import type { BulletinSummary } from '@parish/contract';
import { Link } from 'react-router';
import { useGrant } from '../../data/use-grant';
import { useUser } from '../../data/use-user';
import { CroppedArt } from '../../ui/cropped-art';
import { fullDate } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';
import { ChecksBanner } from '../checks/checks-banner';
import { useEditions, useLastPublished } from './queries';
import { hasKeptWork } from './use-draft';
import { useNewEdition } from './use-new-edition';

export function BulletinsPage() {
  const { parish } = useGrant();
  const editions = useEditions(parish.id);
  const last = useLastPublished(parish.id);
  const blank = useNewEdition(parish.id);
  const copy = useNewEdition(parish.id, last?.id);

  const actions = (
    <>
      <Button variant="default" component={Link} to="import">
        Import from Word
      </Button>
      {last && (
        <Button variant="default" loading={copy.isPending} onClick={() => copy.mutate()}>
          Start from the last edition
        </Button>
      )}
      <Button loading={blank.isPending} onClick={() => blank.mutate()}>
        New edition
      </Button>
    </>
  );

  return (
    <Page title="Bulletins" actions={actions}>
      <ChecksBanner />
      <ErrorText error={blank.error ?? copy.error} />
      <QueryState query={editions}>
        {(bulletins) =>
          bulletins.length === 0 ? (
            <EmptyState title="No editions yet">
              Import this week’s bulletin from Word, or write a new edition here.
            </EmptyState>
          ) : (
            <Stack component="ul" aria-label="Editions" gap="sm" m={0} p={0}>
              {bulletins.map((bulletin) => (
                <EditionRow key={bulletin.id} bulletin={bulletin} />
              ))}
            </Stack>
          )
        }
      </QueryState>
      <ShowMore query={editions} />
    </Page>
  );
}

function EditionRow({ bulletin }: { bulletin: BulletinSummary }) {
  const { id, title, editionDate, cover, status } = bulletin;
  const user = useUser();

  return (
    <Group component="li" pb="sm" style={{ borderBottom: '1px solid var(--hairline)' }}>
      <Box w={64} h={64} bg="var(--hairline)">
        {cover && <CroppedArt picture={cover.picture} width={64} aspectRatio={1} />}
      </Box>
      <Box flex={1} miw="10rem">
        <Anchor component={Link} to={id} ff="heading" fz="lg" fw={600} underline="hover">
          {title || 'Untitled'}
        </Anchor>
        <Text c="dimmed">{editionDate ? fullDate(editionDate) : 'No date yet'}</Text>
      </Box>
      {hasKeptWork(user.id, id) && <Badge size="lg">Unsaved changes</Badge>}
      <Badge size="lg" color={status === 'draft' ? 'yellow' : 'green'}>
        {status === 'draft' ? 'Draft' : 'Published'}
      </Badge>
    </Group>
  );
}
