import { addMonths } from '@parish/liturgy/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/use-format';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  /** Written as `2027-03`. */
  month: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" aria-live="polite" variant="title" style={styles.month}>
        {format.date(`${month}-01`, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
});
