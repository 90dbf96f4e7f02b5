import type { MessageDraft, ParishRole } from '@parish/contract';
import { audienceOf, contentOf, hasTimePassed, useAudiences } from '@parish/editing';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../data/current-time';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { DiscardDraftButton } from '../discard-draft-button';
import { useStaffGroups } from '../groups/use-staff-groups';
import { LaterField } from '../later-field';
import { OnlineOnly } from '../online-only';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useParishRole } from '../use-staff-parish';
import { AllowanceNotices } from './allowance-notices';
import { DraftButtons, SendButtons } from './drafts/composer-buttons';
import { DraftStatusNotice, ReplyNotices } from './drafts/composer-notices';
import { useDraftWords } from './drafts/use-draft-words';
import { MessageFields } from './message-fields';
import { MessagePreview } from './message-preview';
import { RepliesNote } from './replies-note';
import { useComposer } from './use-composer';

export function ComposerScreen() {
  const parishRole = useParishRole();

  return parishRole ? <Composer {...parishRole} /> : <StaffOnlyScreen />;
}

export function Composer({
  parish,
  role,
  firstAudience,
  saved,
}: ParishRole & { saved?: MessageDraft }) {
  const { t } = useTranslation();
  const { when } = useDraftWords();
  const { form, forgetDraft, restored, composer } = useComposer(parish, firstAudience, saved);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { field: sendAt } = useController({ control, name: 'sendAt' });
  const hasPassed = hasTimePassed(sendAt.value, useNow(), parish.timezone);
  const [isPreviewing, setIsPreviewing] = useState(false);

  const groupsQuery = useStaffGroups(parish.id);
  const groups = groupsQuery.data?.groups;
  const { groupId, alsoTo, base } = composer.values;
  const audiences = useAudiences(useServices().api, parish.id, { groupId, alsoTo });
  const { group, isAudienceGone } = audienceOf(groups ?? [], groupId, role);
  const isAnyAudienceGone = isAudienceGone || audiences.isOneGone;

  const preview = form.handleSubmit(() => {
    composer.forgetReplies();
    setIsPreviewing(true);
  });

  // Going back from the preview returns to the form, until the message is on its way.
  const isSending = composer.pending === 'send';
  usePreventRemove(isPreviewing && !isSending && !composer.isFinished, () =>
    setIsPreviewing(false),
  );

  if (isPreviewing) {
    return (
      // Each step has its own key, so that it starts scrolled to the top.
      <Screen key="preview" title={t('staffMessages.preview')}>
        <MessagePreview
          parish={parish}
          group={group}
          furtherNames={audiences.furtherNames}
          message={{ ...composer.values, ...contentOf(composer.values) }}
        />
        <RepliesNote audiences={audiences} />
        <AllowanceNotices parishId={parish.id} message={composer.values} />
        <ReplyNotices composer={composer} />
        <OnlineOnly>
          <SendButtons composer={composer} />
        </OnlineOnly>
        <Button
          variant="plain"
          label={t('staffMessages.edit')}
          disabled={isSending}
          onPress={() => setIsPreviewing(false)}
        />
      </Screen>
    );
  }

  return (
    <Screen key="fields" title={t(base ? 'messageDrafts.edit' : 'staffMessages.compose')}>
      <DraftStatusNotice draft={base} />
      <RestoredDraftNotice
        restored={restored}
        describe={(message) => ({
          [t('staffMessages.audience')]:
            groups?.find(({ id }) => id === message.groupId)?.name ??
            t('staffMessages.wholeParish'),
          [t('staffMessages.title')]: message.title,
          [t('staffMessages.body')]: message.body,
          [t('messageDrafts.sendLater')]: message.sendAt ? when(message.sendAt) : '',
        })}
      />
      <MessageFields
        control={control}
        groups={groups?.filter(({ archived }) => !archived) ?? []}
        offersWholeParish={role !== 'leader'}
        audiences={audiences}
      />
      <LaterField
        label={t('messageDrafts.sendLater')}
        value={sendAt.value}
        onChange={sendAt.onChange}
        timezone={parish.timezone}
      />
      {!groups && groupsQuery.error && <QueryFallback query={groupsQuery} />}
      {groups && isAnyAudienceGone && (
        <Notice icon="people-outline">{t('staffMessages.audienceGone')}</Notice>
      )}
      <ReplyNotices composer={composer} />
      <OnlineOnly>
        <Button
          label={t('staffMessages.preview')}
          disabled={isAnyAudienceGone || hasPassed || composer.isBusy}
          onPress={() => void preview()}
        />
        <DraftButtons composer={composer} />
      </OnlineOnly>
      {isDirty && !base && <DiscardDraftButton forgetDraft={forgetDraft} />}
    </Screen>
  );
}
