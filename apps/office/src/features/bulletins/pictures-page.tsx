import { Button, Image, SimpleGrid, Stack, Text } from '@mantine/core';
import type { Upload } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { Page } from '../../ui/page';
import { ParishTime } from '../../ui/parish-time';
import { QueryState } from '../../ui/query-state';
import { ShowMore } from '../../ui/show-more';
import { toast } from '../../ui/toast';
import { refreshEditions, useUploads } from './queries';

export function PicturesPage() {
  const { parish } = useGrant();
  const query = useUploads(parish.id);

  return (
    <Page
      title="Pictures"
      back={{ to: '..', label: 'Bulletins' }}
      description="Every picture that your parish has uploaded. Anyone who has a picture’s link can see it until you take it down."
    >
      <QueryState query={query}>
        {(uploads) =>
          uploads.length === 0 ? (
            <EmptyState title="No pictures">
              An edition’s photos and a message’s flyer appear here.
            </EmptyState>
          ) : (
            <SimpleGrid
              component="ul"
              aria-label="Pictures"
              cols={{ base: 1, xs: 2, md: 3 }}
              spacing="xl"
              m={0}
              p={0}
            >
              {uploads.map((upload) => (
                <UploadCard key={upload.picture.id} {...upload} />
              ))}
            </SimpleGrid>
          )
        }
      </QueryState>
      <ShowMore query={query} />
    </Page>
  );
}

function UploadCard({ picture, uploadedAt, editionTitles, messageTitles, isParishPhoto }: Upload) {
  const { api, queryClient } = useServices();
  const { parish } = useGrant();
  const captionId = useId();
  const titles = [...editionTitles, ...messageTitles];

  const takingDown = useMutation({
    mutationFn: () => api.takeDownPicture(parish.id, picture.id),
    onSuccess() {
      refreshEditions(queryClient);
      toast('Picture taken down');
    },
  });

  async function ask() {
    const hasAgreed = await confirm({
      title: 'Take this picture down?',
      message:
        'It leaves every edition, message and page at once, with its caption, and cannot be brought back. An edition with nothing else in it is withdrawn.',
      confirmLabel: 'Take down',
    });
    if (hasAgreed) takingDown.mutate();
  }

  return (
    <Stack component="li" gap="xs">
      <Image
        src={api.pictureUrl(picture, 320 * devicePixelRatio)}
        alt=""
        loading="lazy"
        fit="contain"
        h={200}
        flex="none"
        bg="var(--hairline)"
      />
      <div id={captionId}>
        {isParishPhoto && <Text fw={600}>The parish’s photograph</Text>}
        <Text fw={600}>{whereShown(titles)}</Text>
        <Text c="dimmed">
          Uploaded <ParishTime instant={uploadedAt} />
        </Text>
      </div>
      <ErrorText error={takingDown.error} />
      <Button
        variant="default"
        mt="auto"
        aria-describedby={captionId}
        loading={takingDown.isPending}
        onClick={() => void ask()}
      >
        Take down
      </Button>
    </Stack>
  );
}

function whereShown([newest, ...others]: string[]): string {
  if (newest === undefined) return 'In no edition or message';

  const inNewest = `In “${newest || 'Untitled'}”`;
  return others.length === 0 ? inNewest : `${inNewest} and ${others.length} more`;
}
