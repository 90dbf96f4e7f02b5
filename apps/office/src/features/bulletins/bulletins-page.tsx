import { Anchor, Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
import type { BulletinSummary } from '@parish/contract';
import { useNewEdition, type NewEditionOptions } from '@parish/editing';
import { Link, useNavigate } from 'react-router';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { useParishToday } from '../../data/use-parish-today';
import { useUser } from '../../data/use-user';
import { CroppedArt } from '../../ui/cropped-art';
import { fullDate } from '../../ui/dates';
import { EmptyState } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';
import { ChecksBanner } from '../checks/checks-banner';
import { showAsSaved, useEditions, useLastPublished } from './queries';
import { hasKeptWork } from './use-draft';

export function BulletinsPage() {
  const { api, queryClient, newId } = useServices();
  const { parish } = useGrant();
  const navigate = useNavigate();
  const today = useParishToday();
  const editions = useEditions(parish.id);
  const last = useLastPublished(parish.id);

  const options: NewEditionOptions = {
    api,
    newId,
    parishId: parish.id,
    today,
    showAsSaved: (draft) => showAsSaved(queryClient, draft),
    open: ({ id }) => void navigate(id),
  };
  const blank = useNewEdition(options);
  const copy = useNewEdition(options, last?.id);

  const actions = (
    <>
      <Button variant="default" component={Link} to="pictures">
        Pictures
      </Button>
      <Button variant="default" component={Link} to="import">
        Import from Word
      </Button>
      {last && (
        <Button variant="default" loading={copy.isPending} onClick={copy.start}>
          Start from the last edition
        </Button>
      )}
      <Button loading={blank.isPending} onClick={blank.start}>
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
