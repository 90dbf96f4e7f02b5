import { weekdays, weeksOfMonth, type Pattern, type Weekday } from '@parish/contract';
import { intervalUnits } from '@parish/editing';
import { capitalised, formatWeekday } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../../i18n/use-format';
import { ChooseMany, ChooseOne } from '../../../../ui/choices';
import { IconButton } from '../../../../ui/icon-button';
import { LiveText } from '../../../../ui/live-text';

interface Props {
  pattern: Pattern;
  onChange: (pattern: Pattern) => void;
}

export function PatternFields({ pattern, onChange }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const dayName = (day: Weekday) => capitalised(formatWeekday(day, 'shortWeekday', locale));

  return (
    <>
      {pattern.kind === 'weekly' && (
        <ChooseMany
          label={t('staffEvents.onDays')}
          options={weekdays}
          nameOf={dayName}
          chosen={pattern.weekdays}
          onChange={(days) => onChange({ ...pattern, weekdays: days })}
        />
      )}
      {pattern.kind === 'monthlyByWeekday' && (
        <>
          <ChooseMany
            label={t('staffEvents.whichWeeks')}
            options={weeksOfMonth}
            nameOf={(week) => t(`staffEvents.week.${week}`)}
            chosen={pattern.weeks}
            onChange={(weeks) => onChange({ ...pattern, weeks })}
          />
          <ChooseOne
            label={t('staffEvents.onDays')}
            options={weekdays}
            nameOf={dayName}
            chosen={pattern.weekday}
            onChange={(weekday) => onChange({ ...pattern, weekday })}
          />
        </>
      )}
      <IntervalStepper pattern={pattern} onChange={onChange} />
    </>
  );
}

function IntervalStepper({ pattern, onChange }: Props) {
  const { t } = useTranslation();
  const { kind, interval } = pattern;

  return (
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <LiveText variant="strong" style={{ flex: 1 }}>
        {t(`staffEvents.every.${intervalUnits[kind]}`, { count: interval })}
      </LiveText>
      <IconButton
        icon="remove-circle-outline"
        label={t('staffEvents.moreOften')}
        disabled={interval === 1}
        onPress={() => onChange({ ...pattern, interval: interval - 1 })}
      />
      <IconButton
        icon="add-circle-outline"
        label={t('staffEvents.lessOften')}
        onPress={() => onChange({ ...pattern, interval: interval + 1 })}
      />
    </View>
  );
}
