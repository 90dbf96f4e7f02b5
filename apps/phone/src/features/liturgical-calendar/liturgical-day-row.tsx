import type { CalendarDay } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Observance } from '../liturgy/observance';
import { rankName } from '../liturgy/rank-name';

export function LiturgicalDayRow({ day, onPress }: { day: CalendarDay; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [celebration] = day.celebrations;
  const { cloth, edge } = useTheme().liturgical[celebration.colour];

  return (
    <Ruled>
      <Touchable role="link" onPress={onPress} style={styles.row}>
        <View style={[styles.swatch, { backgroundColor: cloth, borderColor: edge }]} />
        <View style={styles.words}>
          <Text variant="caption" tone="faded">
            {dotted(
              format.date(day.date, 'shortDay'),
              t(`liturgy.rank.${rankName(celebration, day)}`),
              t(`liturgy.colour.${celebration.colour}`),
            )}
          </Text>
          <Text variant={day.obligation ? 'strong' : 'body'}>{celebration.title}</Text>
          <Observance day={day} />
        </View>
      </Touchable>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.s },
  swatch: { width: space.s, borderWidth: 1.5 },
  words: { flex: 1 },
});
