import type { CalendarDay, Celebration } from '@parish/liturgy/vocabulary';
import { dotted } from '@parish/presentation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Ruled } from '../../ui/row';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Observance } from '../liturgy/observance';
import { rankName } from '../liturgy/rank-name';

interface Props {
  day: CalendarDay;
  celebration: Celebration;
  /** Goes before the rank and the colour. */
  lead?: string;
  /** Goes under the title. */
  children: ReactNode;
  onPress: () => void;
}

/** How a celebration looks in the month's list and among a search's results. */
export function CelebrationRow({ day, celebration, lead, children, onPress }: Props) {
  const { t } = useTranslation();
  const { cloth, edge } = useTheme().liturgical[celebration.colour];

  return (
    <Ruled>
      <Touchable role="link" onPress={onPress} style={styles.row}>
        <View style={[styles.swatch, { backgroundColor: cloth, borderColor: edge }]} />
        <View style={styles.words}>
          <Text variant="caption" tone="faded">
            {dotted(
              lead,
              t(`liturgy.rank.${rankName(celebration, day)}`),
              t(`liturgy.colour.${celebration.colour}`),
            )}
          </Text>
          <Text variant={day.obligation ? 'strong' : 'body'}>{celebration.title}</Text>
          {children}
          {celebration.id === 'holy_saturday' && (
            <Text variant="caption">{t('liturgy.easterVigil')}</Text>
          )}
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
