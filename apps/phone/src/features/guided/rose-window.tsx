import type { Devotion, MysterySet } from '@parish/liturgy/guided';
import { dark, parishPalette } from '@parish/presentation/palettes';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { Cross } from './cross';

const { blue, teal, burgundy, bronze, violet } = parishPalette;
const glasses = {
  joyful: blue,
  luminous: teal,
  sorrowful: burgundy,
  glorious: bronze,
  chaplet: burgundy,
  stations: violet,
};

export function glassOf(devotion: Devotion, set: MysterySet): string {
  return glasses[devotion === 'rosary' ? set : devotion].cloth;
}

// The window is seen from inside a dim church, in either theme.
const wall = dark.paper;
const gold = dark.liturgical.gold.ink;

const numerals = 'I II III IV V VI VII VIII IX X XI XII XIII XIV'.split(' ');
const angles = Array.from({ length: 12 }, (_, index) => index * 30);
const usualSize = 200;

interface Props {
  glass: string;
  /** Without one, the centre holds a cross. */
  number?: number;
  height: number;
}

/** Fills its parent, in place of a painting. */
export function RoseWindow({ glass, number, height }: Props) {
  const size = Math.max(height * 0.86, usualSize);
  const glow = `radial-gradient(circle at 50% 50%, ${glass} 20%, ${glass}40 100%)`;

  return (
    <View aria-hidden style={[styles.layer, { backgroundColor: wall, backgroundImage: glow }]}>
      <Rose glass={glass} number={number} size={size} />
    </View>
  );
}

/** The round window without its wall, `size` points across. */
export function Rose({ glass, number, size }: Omit<Props, 'height'> & { size: number }) {
  return (
    <View style={[styles.rim, { width: size, height: size }]}>
      {angles.map((angle) => (
        <View key={angle} style={[styles.layer, turned(angle)]}>
          <View style={[styles.pane, styles.petal, { backgroundColor: glass }]} />
          <View style={[styles.pane, styles.bud]} />
          <View style={[styles.layer, turned(15)]}>
            <View style={[styles.pane, styles.roundel]} />
          </View>
        </View>
      ))}
      <View style={[styles.centre, { backgroundColor: glass }]}>
        {number === undefined ? (
          <Cross size={size * 0.16} colour={gold} />
        ) : (
          <Text
            variant="title"
            scale={size / usualSize}
            allowFontScaling={false}
            style={styles.numeral}
          >
            {numerals[number - 1]}
          </Text>
        )}
      </View>
    </View>
  );
}

const turned = (degrees: number) => ({ transform: [{ rotate: `${degrees}deg` }] });

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const leaded = { borderRadius: 999, borderWidth: 1, borderColor: gold };

const styles = StyleSheet.create({
  layer: { ...centred, position: 'absolute', width: '100%', height: '100%' },
  rim: { ...centred, ...leaded, borderWidth: 2, backgroundColor: `${wall}B0` },
  pane: { ...leaded, position: 'absolute' },
  petal: {
    top: '4%',
    width: '15%',
    height: '23%',
    backgroundImage: `linear-gradient(to top, ${gold}70, ${gold}00)`,
  },
  bud: { top: '28%', width: '5%', height: '5%', backgroundColor: gold },
  roundel: { top: '2%', width: '5%', height: '5%', backgroundColor: `${gold}80` },
  centre: { ...centred, ...leaded, width: '31%', height: '31%', borderWidth: 2 },
  numeral: { color: gold },
});
