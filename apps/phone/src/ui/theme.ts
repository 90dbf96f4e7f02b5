import type { EventCategory } from '@parish/contract';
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

interface Vestment {
  /** The colour itself, for ribbons, bars and swatches. */
  cloth: string;
  /** What the cloth is hemmed with. */
  edge: string;
  /** Readable as text on paper and on the tint. */
  ink: string;
  /** A ground that ordinary ink is readable on. */
  tint: string;
}

interface Palette {
  paper: string;
  raised: string;
  ink: string;
  faded: string;
  hairline: string;
  outline: string;
  danger: string;
  liturgical: Record<LiturgicalColour, Vestment>;
  category: Record<EventCategory, string>;
}

const light: Palette = {
  paper: '#F6F0E3',
  raised: '#FDFAF2',
  ink: '#251D14',
  faded: '#625545',
  hairline: '#DDD2BC',
  outline: '#8F816B',
  danger: '#A01F1A',
  liturgical: {
    white: { cloth: '#FFFFFF', edge: '#B08A2E', ink: '#74550E', tint: '#FFFFFF' },
    red: { cloth: '#A8261F', edge: '#A8261F', ink: '#961E19', tint: '#F3D2CA' },
    green: { cloth: '#2F6B3F', edge: '#2F6B3F', ink: '#255B34', tint: '#D8E5CD' },
    violet: { cloth: '#5E3A87', edge: '#5E3A87', ink: '#583381', tint: '#E0D4EA' },
    rose: { cloth: '#DB7F9D', edge: '#C25F81', ink: '#94305A', tint: '#F9D9E3' },
    black: { cloth: '#251D14', edge: '#251D14', ink: '#251D14', tint: '#DCD7CE' },
    gold: { cloth: '#D2A63C', edge: '#B08A2E', ink: '#74550E', tint: '#F3E3B4' },
  },
  category: { mass: '#1F5AA6', confession: '#7A3DB0', adoration: '#8A6400', event: '#63656A' },
};

const dark: Palette = {
  paper: '#16130F',
  raised: '#221D17',
  ink: '#ECE2CF',
  faded: '#B5A892',
  hairline: '#3A3228',
  outline: '#7C705E',
  danger: '#F29A8E',
  liturgical: {
    white: { cloth: '#F4EDDC', edge: '#C9A552', ink: '#E3C57F', tint: '#403B32' },
    red: { cloth: '#C2423A', edge: '#C2423A', ink: '#F29A8E', tint: '#4A1E1A' },
    green: { cloth: '#43884F', edge: '#43884F', ink: '#97CC9D', tint: '#1C3321' },
    violet: { cloth: '#8460B5', edge: '#8460B5', ink: '#C6ACEB', tint: '#332549' },
    rose: { cloth: '#DB7F9D', edge: '#DB7F9D', ink: '#F2A9C2', tint: '#522838' },
    black: { cloth: '#000000', edge: '#B5A892', ink: '#ECE2CF', tint: '#000000' },
    gold: { cloth: '#D2A63C', edge: '#D2A63C', ink: '#E3C57F', tint: '#453612' },
  },
  category: { mass: '#86B4F2', confession: '#C9A0F0', adoration: '#E5BC55', event: '#ABADB3' },
};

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
