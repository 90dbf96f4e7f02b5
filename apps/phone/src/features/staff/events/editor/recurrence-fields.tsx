import { limits } from '@parish/contract';
import {
  choiceOf,
  isFinishedRecurrence,
  isPerpetualAdoration,
  recurrenceFor,
  repeatChoices,
  type EventDraft,
} from '@parish/editing';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChooseOne } from '../../../../ui/choices';
import { Notice } from '../../../../ui/notice';
import { EndingFields } from './ending-fields';
import { FieldGroup } from './field-group';
import { PatternFields } from './pattern-fields';
import { RecurrencePreview } from './recurrence-preview';
import { SeasonFields } from './season-fields';

export function RecurrenceFields({
  control,
  parishId,
}: {
  control: Control<EventDraft>;
  parishId: string;
}) {
  const { t } = useTranslation();
  const { value: recurrence, onChange } = useController({ control, name: 'recurrence' }).field;
  const { value: season = null, onChange: setSeason } = useController({
    control,
    name: 'season',
  }).field;
  const [category, when] = useWatch({ control, name: ['category', 'when'] });
  const { start } = when;
  const isPerpetual = isPerpetualAdoration({ category, when, recurrence, season });
  const isFinished = isFinishedRecurrence(recurrence);

  return (
    <FieldGroup title={t('staffEvents.repeats')}>
      <ChooseOne
        options={repeatChoices}
        nameOf={(choice) => t(`staffEvents.repeat.${choice}`)}
        chosen={choiceOf(recurrence)}
        onChange={(choice) => onChange(recurrenceFor(choice, start, recurrence))}
      />
      {'ending' in recurrence && (
        <>
          <PatternFields pattern={recurrence} onChange={onChange} />
          <EndingFields
            ending={recurrence.ending}
            firstDate={start.slice(0, 10)}
            onChange={(ending) => onChange({ ...recurrence, ending })}
          />
        </>
      )}
      {recurrence.kind !== 'once' && <SeasonFields season={season} onChange={setSeason} />}
      {!isFinished && (
        <Notice icon="alert-circle-outline" tone="danger">
          {t('staffEvents.recurrenceError', { limit: limits.ruleCount })}
        </Notice>
      )}
      {isPerpetual && (
        <Notice icon="information-circle-outline">{t('staffEvents.perpetualHint')}</Notice>
      )}
      {isFinished && !isPerpetual && recurrence.kind !== 'once' && (
        <RecurrencePreview
          parishId={parishId}
          start={start}
          recurrence={recurrence}
          season={season}
        />
      )}
    </FieldGroup>
  );
}
