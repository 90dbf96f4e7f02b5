import { calendarRange } from '@parish/liturgy/calendar';
import { addDays, sundayOnOrAfter } from '@parish/liturgy/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/current-time';
import { useServices } from '../../data/use-services';
import { useFormat } from '../../i18n/use-format';
import { Chip, Chips } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function DayStepper({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices().device;
  const format = useFormat();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  const sunday = sundayOnOrAfter(today);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  function pick(picked: string) {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.days}>
        <IconButton
          icon="chevron-back"
          label={t('readings.previousDay')}
          disabled={date <= calendarRange.first}
          onPress={() => onChange(addDays(date, -1))}
        />
        <Touchable
          accessibilityHint={t('readings.chooseDate')}
          onPress={() => setIsPicking(true)}
          style={styles.date}
        >
          <Text variant="strong" style={styles.dateText}>
            {format.date(date, isThisYear ? 'day' : 'full')}
          </Text>
          <Icon name="caret-down" size={12} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('readings.nextDay')}
          disabled={date >= calendarRange.last}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
      <Chips>
        {date !== today && <Chip label={t('common.today')} onPress={() => onChange(today)} />}
        {date !== sunday && today !== sunday && (
          <Chip label={t('readings.thisSunday')} onPress={() => onChange(sunday)} />
        )}
      </Chips>
      {isPicking && (
        <DatePicker
          value={date}
          min={calendarRange.first}
          max={calendarRange.last}
          locale={format.locale}
          labels={{
            title: t('readings.chooseDate'),
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', margin: -space.m },
  days: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  date: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  dateText: { textAlign: 'center' },
});
