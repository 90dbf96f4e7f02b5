import { dark, light } from '@parish/presentation/palettes';
import type { LiturgicalColour } from '@parish/liturgy/vocabulary';
import { createContext, use } from 'react';
import { useColorScheme, useWindowDimensions, type TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 20, xl: 32 } as const;
export const radius = 6;
export const touchTarget = 44;

const serif = 'Literata';

export const typography = {
  display: { fontFamily: serif, fontWeight: '600', fontSize: 27, lineHeight: 34 },
  headline: { fontFamily: serif, fontWeight: '600', fontSize: 22, lineHeight: 29 },
  title: { fontFamily: serif, fontWeight: '600', fontSize: 19, lineHeight: 26 },
  reading: { fontFamily: serif, fontSize: 18, lineHeight: 27 },
  aside: { fontFamily: serif, fontStyle: 'italic', fontSize: 16, lineHeight: 23 },
  credit: { fontSize: 12, lineHeight: 16 },
  body: { fontSize: 17, lineHeight: 23 },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
  rubric: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** The liturgical colour that the screens below take their accent from. */
export const AccentContext = createContext<LiturgicalColour>('gold');

export function useTheme() {
  const isDark = useColorScheme() === 'dark';
  const palette = isDark ? dark : light;
  const vestment = palette.liturgical[use(AccentContext)];

  return { ...palette, isDark, accent: vestment.ink, tint: vestment.tint };
}

/** The colours that text and icons can take. */
export type Tone = 'ink' | 'faded' | 'accent' | 'danger' | 'paper';

/** True when text is so large, for the screen's width, that columns must give way to lines. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < 260;
}
