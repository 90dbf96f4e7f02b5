import { addMinutes, limits, minutesBetween } from '@parish/contract';
import { faultOfWhen, movedRecurrence, type EventDraft, type When } from '@parish/editing';
import { addDays } from '@parish/liturgy/dates';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../../i18n/use-format';
import { Notice } from '../../../../ui/notice';
import { DateField, TimeField } from '../../../../ui/picker-fields';
import { Text } from '../../../../ui/text';
import { space } from '../../../../ui/theme';
import { ToggleRow } from '../../../../ui/toggle-row';
import { FieldGroup } from './field-group';

export function WhenFields({
  control,
  timezone,
}: {
  control: Control<EventDraft>;
  timezone: string;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field } = useController({ control, name: 'when' });
  const { field: recurrence } = useController({ control, name: 'recurrence' });
  const repeats = recurrence.value.kind !== 'once';

  const { allDay, start, end } = field.value;
  const [startDate, startTime] = [start.slice(0, 10), start.slice(11)];
  const [endDate, endTime] = [end.slice(0, 10), end.slice(11)];
  const zone = format.foreignZone(`${startDate}T12:00:00Z`, timezone);
  const fault = faultOfWhen(field.value);

  const change = (changes: Partial<When>) => field.onChange({ ...field.value, ...changes });

  const setEndDate = (date: string) => change({ end: `${date}T${endTime}` });

  /** The event keeps its length. */
  function moveTo(moved: string) {
    change({ start: moved, end: addMinutes(moved, minutesBetween(start, end)) });
    recurrence.onChange(movedRecurrence(recurrence.value, start, moved));
  }

  return (
    <FieldGroup title={t('events.when')}>
      <DateField
        label={t(repeats ? 'staffEvents.firstDate' : 'staffEvents.date')}
        value={startDate}
        onChange={(date) => moveTo(`${date}T${startTime}`)}
      />
      {!allDay && (
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.m }}>
          <TimeField
            label={t('staffEvents.starts')}
            value={startTime}
            onChange={(time) => moveTo(`${startDate}T${time}`)}
          />
          <TimeField
            label={t('staffEvents.ends')}
            value={endTime}
            onChange={(time) => change({ end: `${endDate}T${time}` })}
          />
        </View>
      )}
      {!allDay && zone !== undefined && (
        <Text variant="caption" tone="faded">
          {t('staffEvents.parishTime', { zone })}
        </Text>
      )}
      {fault && (
        <Notice icon="alert-circle-outline" tone="danger">
          {t(`staffEvents.timeFaults.${fault}`, { limit: limits.eventLengthDays })}
        </Notice>
      )}
      <View>
        <ToggleRow
          label={t('events.allDay')}
          value={allDay}
          onChange={(isOn) => change({ allDay: isOn })}
        />
        <ToggleRow
          label={t('staffEvents.endsLater')}
          hint={t('staffEvents.endsLaterHint')}
          value={endDate !== startDate}
          onChange={(isOn) => setEndDate(isOn ? addDays(startDate, 1) : startDate)}
        />
      </View>
      {endDate !== startDate && (
        <DateField label={t('staffEvents.endDate')} value={endDate} onChange={setEndDate} />
      )}
    </FieldGroup>
  );
}
