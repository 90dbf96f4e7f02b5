import { NewMessage, type ParishRole } from '@parish/contract';
import { audienceOf, useAudiences } from '@parish/editing';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-services';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { QueryFallback } from '../../../ui/query-fallback';
import { Screen } from '../../../ui/screen';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { DiscardDraftButton } from '../discard-draft-button';
import { useStaffGroups } from '../groups/use-staff-groups';
import { OnlineOnly } from '../online-only';
import { StaffOnlyScreen } from '../staff-only-screen';
import { useParishRole } from '../use-staff-parish';
import { MessageFields } from './message-fields';
import { MessagePreview } from './message-preview';
import { RepliesNote } from './replies-note';
import { useComposer } from './use-composer';

export function ComposerScreen() {
  const parishRole = useParishRole();

  return parishRole ? <Composer {...parishRole} /> : <StaffOnlyScreen />;
}

function Composer({ parish, role, firstAudience }: ParishRole) {
  const { t } = useTranslation();
  const { form, forgetDraft, restored, send, isSending, isSent, problem, forgetProblem } =
    useComposer(parish.id, firstAudience);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const [isPreviewing, setIsPreviewing] = useState(false);

  const groupsQuery = useStaffGroups(parish.id);
  const groups = groupsQuery.data?.groups;
  const [groupId, alsoTo] = useWatch({ control, name: ['groupId', 'alsoTo'] });
  const audiences = useAudiences(useServices().api, parish.id, { groupId, alsoTo });
  const { group, isAudienceGone } = audienceOf(groups ?? [], groupId, role);

  const preview = form.handleSubmit(() => {
    forgetProblem();
    setIsPreviewing(true);
  });

  // Going back from the preview returns to the form, until the message is on its way.
  usePreventRemove(isPreviewing && !isSending && !isSent, () => setIsPreviewing(false));

  if (isPreviewing) {
    return (
      // Each step has its own key, so that it starts scrolled to the top.
      <Screen key="preview" title={t('staffMessages.preview')}>
        <MessagePreview
          parish={parish}
          group={group}
          message={NewMessage.parse(form.getValues())}
        />
        <RepliesNote audiences={audiences} />
        {problem !== null && (
          <Notice icon="alert-circle-outline" tone="danger">
            {problem}
          </Notice>
        )}
        <OnlineOnly>
          <Button
            icon="paper-plane"
            label={t('staffMessages.send')}
            busy={isSending}
            onPress={() => void send()}
          />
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
    <Screen key="fields" title={t('staffMessages.compose')}>
      <RestoredDraftNotice
        restored={restored}
        describe={(message) => ({
          [t('staffMessages.audience')]:
            groups?.find(({ id }) => id === message.groupId)?.name ??
            t('staffMessages.wholeParish'),
          [t('staffMessages.title')]: message.title,
          [t('staffMessages.body')]: message.body,
        })}
      />
      <MessageFields
        control={control}
        groups={groups?.filter(({ archived }) => !archived) ?? []}
        offersWholeParish={role !== 'leader'}
        audiences={audiences}
      />
      {!groups && groupsQuery.error && <QueryFallback query={groupsQuery} />}
      {groups && isAudienceGone && (
        <Notice icon="people-outline">{t('staffMessages.audienceGone')}</Notice>
      )}
      <OnlineOnly>
        <Button
          label={t('staffMessages.preview')}
          disabled={isAudienceGone || audiences.isOneGone}
          onPress={() => void preview()}
        />
      </OnlineOnly>
      {isDirty && <DiscardDraftButton forgetDraft={forgetDraft} />}
    </Screen>
  );
}
