import { daysInNovena } from '@parish/liturgy/novenas';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { space, useTheme } from '../../ui/theme';

/** Nine candles, with one lit for each day prayed. The words under them give the count. */
export function Candles({ lit }: { lit: number }) {
  const theme = useTheme();
  const areLit = Array.from({ length: daysInNovena }, (_, index) => index < lit);

  return (
    <View aria-hidden style={[styles.stand, { borderColor: theme.outline }]}>
      {areLit.map((isLit, index) => (
        <View key={index} style={styles.candle}>
          {isLit && <Icon name="flame" size={20} />}
          <View style={[styles.wick, { backgroundColor: theme.faded }]} />
          <View
            style={[
              styles.wax,
              isLit
                ? { backgroundColor: theme.tint, borderColor: theme.accent }
                : { backgroundColor: theme.raised, borderColor: theme.outline },
            ]}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stand: {
    flexDirection: 'row',
    alignSelf: 'center',
    paddingHorizontal: space.s,
    borderBottomWidth: 2,
  },
  candle: { width: 28, height: 62, alignItems: 'center', justifyContent: 'flex-end' },
  wick: { width: 1, height: 4 },
  wax: { width: 11, height: 34, borderWidth: 1, borderBottomWidth: 0 },
});
