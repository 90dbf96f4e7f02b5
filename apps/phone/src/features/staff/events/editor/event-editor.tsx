import { isStranded } from '@parish/editing';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../ui/button';
import { ErrorNotice } from '../../../../ui/error-notice';
import { Notice } from '../../../../ui/notice';
import { Screen } from '../../../../ui/screen';
import { DiscardDraftButton } from '../../discard-draft-button';
import { OnlineOnly } from '../../online-only';
import { DeleteEventButton } from '../delete-buttons';
import { DetailFields } from './detail-fields';
import { RecurrenceFields } from './recurrence-fields';
import { RestoredEventNotice } from './restored-event-notice';
import { ScopeNotice } from './scope-notice';
import { TheirVersion } from './their-version';
import { TitleFields } from './title-fields';
import { useEventEditor, type Editing } from './use-event-editor';
import { WhenFields } from './when-fields';

export function EventEditor(editing: Editing) {
  const { parish, target, event } = editing;
  const { t } = useTranslation();
  const { form, forgetDraft, restored, saving, save, saveAsNew } = useEventEditor(editing);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });

  const outcome = saving.data;
  const scope = target?.scope;
  const isOfSeries = scope === 'one' || Boolean(event?.rrule);

  return (
    <Screen title={t(target ? 'staffEvents.edit' : 'staffEvents.new')}>
      {restored && <RestoredEventNotice parish={parish} restored={restored} />}
      {event && scope && isOfSeries && <ScopeNotice parish={parish} event={event} scope={scope} />}
      <TitleFields control={control} />
      <WhenFields control={control} timezone={parish.timezone} />
      {scope !== 'one' && <RecurrenceFields control={control} parishId={parish.id} />}
      <DetailFields control={control} parishId={parish.id} />

      {outcome && outcome.kind !== 'saved' && (
        <Notice icon="information-circle-outline">{t(`staffEvents.${outcome.kind}`)}</Notice>
      )}
      {outcome?.kind === 'editedMeanwhile' && (
        <TheirVersion parish={parish} event={outcome.theirs} />
      )}
      {Object.keys(errors).length > 0 && (
        <Notice icon="alert-circle-outline" tone="danger">
          {t('staffEvents.unfinished')}
        </Notice>
      )}
      <ErrorNotice error={saving.error} />
      <OnlineOnly>
        <Button label={t('staffEvents.save')} busy={saving.isPending} onPress={() => void save()} />
        {isStranded(outcome) && (
          <Button
            variant="outlined"
            label={t('staffEvents.saveAsNew')}
            onPress={() => void saveAsNew()}
          />
        )}
        {scope === 'all' && event && !isDirty && <DeleteEventButton event={event} />}
      </OnlineOnly>
      {isDirty && <DiscardDraftButton forgetDraft={forgetDraft} />}
    </Screen>
  );
}
