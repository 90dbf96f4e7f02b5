import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

/** The day's obligation, fast or abstinence. A Sunday's obligation is not shown. */
export function observanceOf(day: CalendarDay) {
  if (day.obligation && day.weekday !== 'sunday')
    return { name: 'holyDay', icon: 'flame' } as const;
  if (day.fast) return { name: 'fastAndAbstinence', icon: 'fish' } as const;
  if (day.abstinence) return { name: 'abstinence', icon: 'fish-outline' } as const;

  return undefined;
}

export function Observance({ day }: { day: CalendarDay }) {
  const { t } = useTranslation();
  const observance = observanceOf(day);

  if (!observance) return null;

  return (
    <View style={styles.line}>
      <Icon name={observance.icon} size={18} />
      <Text variant="label">{t(`liturgy.observance.${observance.name}`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingTop: space.xs },
});
