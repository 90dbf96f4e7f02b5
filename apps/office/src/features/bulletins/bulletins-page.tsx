import { Alert, Anchor, Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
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
import { BulletinDrop } from './bulletin-drop';
import { keptEditions } from './kept-editions';
import { StageBadge } from './publication-status';
import { showAsSaved, useEditions, useLastPublished } from './queries';

export function BulletinsPage() {
  const { api, queryClient, newId } = useServices();
  const { parish } = useGrant();
  const navigate = useNavigate();
  const today = useParishToday();
  const editions = useEditions(parish.id);
  const last = useLastPublished(parish.id);
  const kept = keptEditions(useUser().id);

  // Work on a draft that a colleague has deleted has no row of its own.
  const unlisted = kept.filter(
    ({ id, parishId }) => parishId === parish.id && editions.data?.every((each) => each.id !== id),
  );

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
      {unlisted.map(({ id, title }) => (
        <Alert key={id} role="status" title="This browser has unsaved work">
          <Anchor component={Link} to={id}>
            {title || 'Untitled'}
          </Anchor>
        </Alert>
      ))}
      <BulletinDrop key={parish.id} />
      <QueryState query={editions}>
        {(bulletins) =>
          bulletins.length === 0 ? (
            <EmptyState title="No editions yet">
              Drop in this week’s bulletin, or write a new edition here.
            </EmptyState>
          ) : (
            <Stack component="ul" aria-label="Editions" gap="sm" m={0} p={0}>
              {bulletins.map((bulletin) => (
                <EditionRow
                  key={bulletin.id}
                  bulletin={bulletin}
                  isUnsaved={kept.some(({ id }) => id === bulletin.id)}
                />
              ))}
            </Stack>
          )
        }
      </QueryState>
      <ShowMore query={editions} />
    </Page>
  );
}

function EditionRow({ bulletin, isUnsaved }: { bulletin: BulletinSummary; isUnsaved: boolean }) {
  const { id, title, editionDate, cover } = bulletin;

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
      {isUnsaved && <Badge size="lg">Unsaved changes</Badge>}
      <StageBadge bulletin={bulletin} />
    </Group>
  );
}
