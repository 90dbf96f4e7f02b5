import { SimpleGrid, Stack } from '@mantine/core';
import type { MessageDraft, ParishRole, StaffGroup } from '@parish/contract';
import { audienceOf, hasTimePassed, useAudiences } from '@parish/editing';
import { useClock } from '../../data/clock';
import { useServices } from '../../data/services';
import { useGrant } from '../../data/use-grant';
import { confirm } from '../../ui/confirm';
import { dateAndTime } from '../../ui/dates';
import { ErrorText } from '../../ui/error-text';
import { SelectField } from '../../ui/fields';
import { Form } from '../../ui/form';
import { Page } from '../../ui/page';
import { QueryState } from '../../ui/query-state';
import { RestoredDraftNotice } from '../../ui/restored-draft-notice';
import { useGroups } from '../groups/use-groups';
import { AllowanceNotices } from './allowance-notices';
import { ComposerActions } from './drafts/composer-actions';
import { DraftStatusNotice, TheirWords } from './drafts/composer-notices';
import { DeleteDraftButton } from './drafts/delete-draft-button';
import { SendLaterField } from './drafts/send-later-field';
import { FlyerField } from './flyer-field';
import { FurtherAudiences } from './further-audiences';
import { MessageFields } from './message-fields';
import { MessagePreviews } from './message-previews';
import { RepliesNote } from './replies-note';
import { useComposer, wholeParish } from './use-composer';

export function ComposerPage() {
  const query = useGroups();

  return (
    <Page title="New message" back={{ to: '..', label: 'Messages' }} wide>
      <QueryState query={query}>{(groups) => <Composer groups={groups} />}</QueryState>
    </Page>
  );
}

export function Composer({ groups, saved }: { groups: StaffGroup[]; saved?: MessageDraft }) {
  const { parish, role } = useGrant();
  const clock = useClock();
  const { form, restored, composer } = useComposer(saved);
  const { control } = form;
  const draft = composer.values;

  const { group, isAudienceGone } = audienceOf(groups, draft.groupId, role);
  const audiences = useAudiences(useServices().api, parish.id, draft);
  const choices = audienceChoices(groups, draft.groupId ?? wholeParish, role);
  const audienceGone = group
    ? 'The group that you chose is archived. Choose who gets this message.'
    : 'Choose who gets this message.';

  const submit = form.handleSubmit(async ({ sendAt }) => {
    if (hasTimePassed(sendAt, clock.now(), parish.timezone)) {
      form.setError('sendAt', { type: 'passed' }, { shouldFocus: true });
      return;
    }

    const names = [group?.name ?? 'the whole parish', ...audiences.furtherNames];

    if (await confirmSending(names, sendAt)) composer.send();
  });

  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
      <Form onSubmit={submit}>
        <DraftStatusNotice composer={composer} />
        <RestoredDraftNotice
          restored={restored}
          describe={({ groupId, title, body, sendAt }) => ({
            'Send to': choices.find(({ value }) => value === (groupId ?? wholeParish))?.label ?? '',
            Title: title,
            Message: body,
            'Send later': sendAt ? dateAndTime(sendAt) : '',
          })}
        />
        <SelectField control={control} name="groupId" label="Send to" data={choices} />
        {isAudienceGone && <ErrorText error={audienceGone} />}
        <FurtherAudiences control={control} audiences={audiences} />
        <AllowanceNotices parishId={parish.id} message={draft} />
        <MessageFields control={control} />
        <TheirWords surprise={composer.surprise} />
        <FlyerField control={control} />
        <SendLaterField control={control} />
        {draft.base && <DeleteDraftButton composer={composer} />}
        <ComposerActions composer={composer} canSend={!isAudienceGone && !audiences.isOneGone} />
      </Form>

      <Stack miw={0}>
        <RepliesNote audiences={audiences} />
        <MessagePreviews
          group={group}
          alsoTo={draft.alsoTo}
          title={draft.title.trim() || 'Your title'}
          body={draft.body.trim() || 'Your message'}
          flyer={draft.flyer}
        />
      </Stack>
    </SimpleGrid>
  );
}

function confirmSending(audienceNames: string[], sendAt: string | null) {
  return confirm({
    title: `Send to ${new Intl.ListFormat('en-US').format(audienceNames)}?`,
    message: sendAt
      ? `It will go on ${dateAndTime(sendAt)}. You can change or cancel it until then.`
      : 'A message cannot be changed or taken back once it is sent.',
    confirmLabel: sendAt ? 'Schedule' : 'Send now',
    cancelLabel: 'Keep editing',
  });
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
