import { dark, light, parishPalette } from '@parish/presentation/palettes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rose } from '../guided/rose-window';

const { blue, burgundy, green, teal, violet } = parishPalette;
const gold = dark.liturgical.gold.ink;
const stone = light.liturgical.gold.edge;

/** The drawing's width, for a height of 1. */
export const windowsShape = 1.2;

/** A rose over five lights, between two lancets. Every size is a share of `height`. */
export function ChurchWindows({ height }: { height: number }) {
  const lancet = (
    <Arch width={height * 0.2} height={height * 0.7} glass={burgundy.cloth}>
      {[blue, green, blue, violet].map(({ cloth }, index) => (
        <Medallion key={index} size={height * 0.13} glass={cloth} />
      ))}
    </Arch>
  );

  return (
    <View aria-hidden style={[styles.sill, { width: height * windowsShape, gap: height * 0.03 }]}>
      {lancet}
      <Arch width={height * 0.66} height={height} glass={blue.cloth}>
        <Rose size={height * 0.58} glass={burgundy.cloth} />
        <View style={{ flexDirection: 'row', gap: height * 0.02 }}>
          {[violet, teal, burgundy, teal, violet].map(({ cloth }, index) => (
            <Arch key={index} width={height * 0.1} height={height * 0.31} glass={cloth}>
              <Diamond size={height * 0.025} />
              <Diamond size={height * 0.04} />
              <Diamond size={height * 0.025} />
            </Arch>
          ))}
        </View>
      </Arch>
      {lancet}
    </View>
  );
}

interface ArchProps {
  width: number;
  height: number;
  glass: string;
  children: ReactNode;
}

function Arch({ width, height, glass, children }: ArchProps) {
  const head = { borderTopLeftRadius: width / 2, borderTopRightRadius: width / 2 };

  return (
    <View style={[styles.arch, head, { width, height, backgroundColor: glass }]}>{children}</View>
  );
}

function Medallion({ size, glass }: { size: number; glass: string }) {
  return (
    <View style={[styles.medallion, { width: size, height: size, backgroundColor: glass }]}>
      <Diamond size={size / 3} />
    </View>
  );
}

function Diamond({ size }: { size: number }) {
  return <View style={[styles.diamond, { width: size, height: size }]} />;
}

const styles = StyleSheet.create({
  sill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: 3,
    borderBottomWidth: 3,
    borderColor: stone,
  },
  arch: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderWidth: 1.5,
    borderColor: stone,
    backgroundImage: `linear-gradient(${dark.paper}00, ${dark.paper}70)`,
  },
  medallion: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 999,
    borderWidth: 1,
    borderColor: gold,
  },
  diamond: { backgroundColor: gold, transform: [{ rotate: '45deg' }] },
});
