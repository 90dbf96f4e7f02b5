import { Button, Group, Stack } from '@mantine/core';
import { NewFeed } from '@parish/contract/office';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../../data/services';
import { useGrant } from '../../../data/use-grant';
import { ErrorText } from '../../../ui/error-text';
import { TextField } from '../../../ui/fields';
import { ImportSummary } from '../../../ui/import-summary';
import { useSchemaForm } from '../../../ui/use-schema-form';
import { useEventChange } from '../event-queries';
import { Disagreements } from './disagreements';
import { NewTitles } from './new-titles';

export function FollowForm() {
  const { api } = useServices();
  const { parish } = useGrant();
  const form = useSchemaForm(NewFeed, { url: '' });
  const following = useEventChange();
  const preview = useMutation({
    mutationFn: (feed: NewFeed) => api.followFeed(parish.id, feed, { dryRun: true, titles: true }),
  });
  const submit = form.handleSubmit((feed) => preview.mutate(feed));

  function startOver() {
    form.reset();
    preview.reset();
  }

  function follow(feed: NewFeed) {
    following.mutate(
      { send: () => api.followFeed(parish.id, feed), done: 'Calendar followed' },
      { onSuccess: startOver },
    );
  }

  if (preview.isSuccess) {
    return (
      <ImportSummary
        title="Preview of the calendar"
        report={preview.data}
        rowLabel="Line"
        isPreview
      >
        <Disagreements disagreements={preview.data.disagreements} />
        <NewTitles report={preview.data} />
        <ErrorText error={following.error} />
        <Group gap="sm">
          <Button loading={following.isPending} onClick={() => follow(preview.variables)}>
            Follow
          </Button>
          <Button variant="default" onClick={startOver}>
            Use another address
          </Button>
        </Group>
      </ImportSummary>
    );
  }

  return (
    <form onSubmit={(event) => void submit(event)}>
      <Stack gap="sm">
        <TextField
          control={form.control}
          name="url"
          label="Calendar address"
          inputMode="url"
          autoComplete="off"
          spellCheck={false}
        />
        <ErrorText error={preview.error} />
        <Group>
          <Button type="submit" loading={preview.isPending}>
            Preview
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
