import { Button, Group, SimpleGrid } from '@mantine/core';
import type { ParishRole, StaffGroup } from '@parish/contract';
import { audienceOf } from '@parish/editing';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { ErrorText } from '../../ui/error-text';
import { SelectField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { RestoredDraftNotice } from '../../ui/restored-draft-notice';
import { useGroups } from '../groups/use-groups';
import { MessageFields } from './message-fields';
import { MessagePreviews } from './message-previews';
import { useComposer, wholeParish } from './use-composer';

export function ComposerPage() {
  const query = useGroups();

  return (
    <Page title="New message" back={{ to: '..', label: 'Messages' }} wide>
      <QueryState query={query}>{(groups) => <Composer groups={groups} />}</QueryState>
    </Page>
  );
}

function Composer({ groups }: { groups: StaffGroup[] }) {
  const { parish, role, firstAudience } = useGrant();
  const { control, handleSubmit, draft, restored, send, isSending, problem } = useComposer(
    parish.id,
    firstAudience,
  );

  const { group, isAudienceGone } = audienceOf(groups, draft.groupId, role);
  const audiences = audienceChoices(groups, draft.groupId ?? wholeParish, role);
  const audienceGone = group
    ? 'The group that you chose is archived. Choose who gets this message.'
    : 'Choose who gets this message.';

  const submit = handleSubmit(async (message) => {
    const agreed = await confirm({
      title: `Send to ${group?.name ?? 'the whole parish'}?`,
      message: 'A message cannot be changed or taken back once it is sent.',
      confirmLabel: 'Send now',
      cancelLabel: 'Keep editing',
    });
    if (agreed) send(message);
  });

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
      <Form onSubmit={submit}>
        <RestoredDraftNotice
          restored={restored}
          describe={({ groupId, title, body }) => ({
            'Send to':
              audiences.find(({ value }) => value === (groupId ?? wholeParish))?.label ?? '',
            Title: title,
            Message: body,
          })}
        />
        <SelectField control={control} name="groupId" label="Send to" data={audiences} />
        <MessageFields control={control} />
        <ErrorText error={isAudienceGone ? audienceGone : problem} />
        <Group>
          <Button type="submit" loading={isSending} disabled={isAudienceGone}>
            Send
          </Button>
        </Group>
      </Form>

      <MessagePreviews
        group={group}
        alsoTo={draft.alsoTo}
        title={draft.title.trim() || 'Your title'}
        body={draft.body.trim() || 'Your message'}
        flyer={draft.flyer}
      />
    </SimpleGrid>
  );
}

function audienceChoices(groups: StaffGroup[], chosenId: string, role: ParishRole['role']) {
  const choices = groups
    .filter(({ id, archived }) => !archived || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));

  if (role !== 'leader') choices.unshift({ value: wholeParish, label: 'Whole parish' });

  // A select whose value is not among its options shows the first, as though it were chosen.
  const isOffered = choices.some(({ value }) => value === chosenId);
  return isOffered ? choices : [{ value: chosenId, label: 'Choose a group' }, ...choices];
}
