import type { EventCategory, ParishColour } from '@parish/contract';
import type { LiturgicalColour } from '@parish/liturgy/vocabulary';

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

export const light: Palette = {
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

export const dark: Palette = {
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

/** `cloth` is a ground for light words in either theme, and is itself readable on light paper. */
export const parishPalette: Record<ParishColour, { cloth: string; inkOnDark: string }> = {
  burgundy: { cloth: '#7B1E2B', inkOnDark: '#F0A3A8' },
  blue: { cloth: '#1F4178', inkOnDark: '#A3C1F2' },
  teal: { cloth: '#14575E', inkOnDark: '#8CCFD2' },
  green: { cloth: '#285733', inkOnDark: '#97CC9D' },
  violet: { cloth: '#52317A', inkOnDark: '#C6ACEB' },
  bronze: { cloth: '#6B4A16', inkOnDark: '#E3C57F' },
};
