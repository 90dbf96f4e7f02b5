import { StyleSheet, View } from 'react-native';
import { space, useTheme } from './theme';

/** A small cross between two rules, which opens or closes a text. */
export function Ornament() {
  const theme = useTheme();
  const rule = <View style={[styles.rule, { backgroundColor: theme.hairline }]} />;

  return (
    <View aria-hidden style={styles.ornament}>
      {rule}
      <View style={styles.cross}>
        <View style={[styles.upright, { backgroundColor: theme.accent }]} />
        <View style={[styles.beam, { backgroundColor: theme.accent }]} />
      </View>
      {rule}
    </View>
  );
}

const styles = StyleSheet.create({
  ornament: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingTop: space.l },
  rule: { flex: 1, height: 1 },
  cross: { width: 12, alignItems: 'center' },
  upright: { width: 2, height: 18 },
  beam: { position: 'absolute', top: 5, width: 12, height: 2 },
});
