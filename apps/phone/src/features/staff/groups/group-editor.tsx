import { groupKindOf, limits, type StaffGroup } from '@parish/contract';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '../../../data/failures';
import { Button } from '../../../ui/button';
import { ErrorNotice } from '../../../ui/error-notice';
import { FormField } from '../../../ui/form-field';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { RestoredDraftNotice } from '../../account/restored-draft-notice';
import { DiscardDraftButton } from '../discard-draft-button';
import { OnlineOnly } from '../online-only';
import { KindField } from './kind-field';
import { useGroupEditor } from './use-group-editor';
import { useGroupSummary } from './use-group-summary';

export function GroupEditor({ parishId, group }: { parishId: string; group?: StaffGroup }) {
  const { t } = useTranslation();
  const { form, forgetDraft, restored, saving, save } = useGroupEditor(parishId, group);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const byApproval = useWatch({ control, name: 'byApproval' });
  const nameError =
    errors.name?.type === 'taken'
      ? t('errors.refusals.group_name_taken')
      : t('staffGroups.nameError', { limit: limits.nameLength });

  return (
    <Screen title={t(group ? 'staffGroups.editTitle' : 'staffGroups.new')}>
      <RestoredDraftNotice
        restored={restored}
        describe={(draft) => ({
          [t('staffGroups.name')]: draft.name,
          [t('staffGroups.description')]: draft.description,
          [t('staffGroups.email')]: draft.email ?? '',
          [t('staffGroups.joining')]: t(`staffGroups.kinds.${groupKindOf(draft)}`),
        })}
      />
      <FormField
        control={control}
        name="name"
        label={t('staffGroups.name')}
        invalid={nameError}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="description"
        label={t('staffGroups.description')}
        invalid={t('staffGroups.descriptionError', { limit: limits.descriptionLength })}
        multiline
      />
      <KindField control={control} />
      {group?.byApproval && !byApproval && (
        <Notice icon="people-outline">
          {t('staffGroups.opening', { waiting: group.requestCount })}
        </Notice>
      )}
      <View style={{ gap: space.xs }}>
        <FormField
          control={control}
          name="email"
          label={t('staffGroups.email')}
          invalid={t('staffGroups.emailError')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Text variant="caption" tone="faded">
          {t('staffGroups.emailHint')}
        </Text>
      </View>
      {saving.data?.theirs && <TheirVersion group={saving.data.theirs} />}
      {!isRefusal(saving.error, 'group_name_taken') && <ErrorNotice error={saving.error} />}
      <OnlineOnly>
        <Button label={t('staffGroups.save')} busy={saving.isPending} onPress={() => void save()} />
      </OnlineOnly>
      {isDirty && <DiscardDraftButton forgetDraft={forgetDraft} />}
    </Screen>
  );
}

function TheirVersion({ group }: { group: StaffGroup }) {
  const { t } = useTranslation();
  const summaryOf = useGroupSummary();

  return (
    <>
      <Notice icon="people-outline">{t('staffGroups.editedMeanwhile')}</Notice>
      <Section title={t('staffGroups.theirVersion')}>
        <Text variant="strong" selectable>
          {group.name}
        </Text>
        {group.description !== '' && <Text selectable>{group.description}</Text>}
        {group.email !== null && <Text selectable>{group.email}</Text>}
        <Text variant="caption" tone="faded">
          {summaryOf(group)}
        </Text>
      </Section>
    </>
  );
}
