import type { LiturgicalColour } from '@parish/liturgy/vocabulary';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

const width = 30;
const hem = 1.5;

/** A missal's ribbon. Its swallowtail is a square of paper, turned and laid over the end. */
export function Ribbon({ colour, length }: { colour: LiturgicalColour; length: number }) {
  const theme = useTheme();
  const { cloth, edge } = theme.liturgical[colour];

  return (
    <View aria-hidden style={[styles.ribbon, { height: length }]}>
      <View style={[styles.cloth, { backgroundColor: cloth, borderColor: edge }]} />
      <View style={[styles.notch, { backgroundColor: theme.paper, borderColor: edge }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: { width, overflow: 'hidden' },
  cloth: { flex: 1, borderLeftWidth: hem, borderRightWidth: hem },
  notch: {
    position: 'absolute',
    bottom: -width * Math.SQRT1_2,
    width,
    height: width,
    borderWidth: hem,
    transform: [{ rotate: '45deg' }],
  },
});
