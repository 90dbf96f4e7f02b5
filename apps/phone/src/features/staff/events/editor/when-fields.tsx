import { limits } from '@parish/contract';
import { useWhenField, type EventDraft } from '@parish/editing';
import type { Control } from 'react-hook-form';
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
  const when = useWhenField(control);
  const { allDay, fault } = when;
  const zone = format.foreignZone(`${when.startDate}T12:00:00Z`, timezone);

  return (
    <FieldGroup title={t('events.when')}>
      <DateField
        label={t(when.repeats ? 'staffEvents.firstDate' : 'staffEvents.date')}
        value={when.startDate}
        onChange={when.setStartDate}
      />
      {!allDay && (
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.m }}>
          <TimeField
            label={t('staffEvents.starts')}
            value={when.startTime}
            onChange={when.setStartTime}
          />
          <TimeField
            label={t('staffEvents.ends')}
            value={when.endTime}
            onChange={when.setEndTime}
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
        <ToggleRow label={t('events.allDay')} value={allDay} onChange={when.setAllDay} />
        <ToggleRow
          label={t('staffEvents.endsLater')}
          hint={t('staffEvents.endsLaterHint')}
          value={when.endsLater}
          onChange={when.setEndsLater}
        />
      </View>
      {when.endsLater && (
        <DateField
          label={t('staffEvents.endDate')}
          value={when.endDate}
          onChange={when.setEndDate}
        />
      )}
    </FieldGroup>
  );
}
