import { addMonths, monthOf } from '@parish/liturgy/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { IconButton } from './icon-button';
import { LiveText } from './live-text';

interface Props {
  /** Written as `2027-03`. */
  month: string;
  /** The dates whose months the arrows stop at. */
  range?: { first: string; last: string };
  onChange: (month: string) => void;
}

export function MonthStepper({ month, range, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        disabled={range && month <= monthOf(range.first)}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <LiveText role="heading" variant="title" style={styles.month}>
        {format.date(`${month}-01`, 'month')}
      </LiveText>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={range && month >= monthOf(range.last)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
