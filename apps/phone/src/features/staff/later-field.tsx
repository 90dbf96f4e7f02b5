import { laterTimeField } from '@parish/editing';
import { timeInZone } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '../../data/current-time';
import { useFormat } from '../../i18n/use-format';
import { Notice } from '../../ui/notice';
import { DateField, TimeField } from '../../ui/picker-fields';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';

interface Props {
  /** Such as "Send later". */
  label: string;
  /** A time on the parish's clock, or null for now. */
  value: string | null;
  onChange: (value: string | null) => void;
  timezone: string;
}

export function LaterField({ label, value, onChange, timezone }: Props) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const now = useNow();
  const later = laterTimeField({ value, onChange, now, timezone });

  return (
    <View style={{ gap: space.s }}>
      <ToggleRow label={label} value={later.isOn} onChange={later.setIsOn} />
      {later.isOn && (
        <>
          <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.m }}>
            <DateField
              label={t('later.date')}
              dateStyle="shortDay"
              value={later.date}
              onChange={later.setDate}
            />
            <TimeField label={t('later.time')} value={later.time} onChange={later.setTime} />
          </View>
          <Text variant="caption" tone="faded">
            {t('later.parishClock', { time: timeInZone(now, timezone, locale) })}
          </Text>
        </>
      )}
      {later.hasPassed && (
        <Notice icon="time-outline" tone="danger">
          {t('errors.refusals.time_passed')}
        </Notice>
      )}
    </View>
  );
}
