import { colorsTuple, createTheme, darken, type CSSVariablesResolver } from '@mantine/core';
import { light as palette } from '@parish/presentation/palettes';

const accent = palette.liturgical.red;
const roomy = { defaultProps: { size: 'md' } };

/** Mantine's colour names, in the missal's inks, so that `color="green"` keeps its contrast. */
const inks = {
  accent,
  red: accent,
  green: palette.liturgical.green,
  yellow: palette.liturgical.gold,
  violet: palette.liturgical.violet,
};

export const theme = createTheme({
  white: palette.raised,
  black: palette.ink,
  primaryColor: 'accent',
  colors: {
    ...Object.fromEntries(Object.entries(inks).map(([name, { ink }]) => [name, colorsTuple(ink)])),
    gray: [
      palette.paper,
      darken(palette.paper, 0.04),
      palette.hairline,
      palette.hairline,
      palette.outline,
      palette.faded,
      palette.faded,
      palette.faded,
      palette.ink,
      palette.ink,
    ],
  },
  defaultRadius: 'sm',
  cursorType: 'pointer',
  respectReducedMotion: true,
  spacing: { xs: '8px', sm: '12px', md: '20px', lg: '20px', xl: '32px' },
  headings: {
    fontFamily: "'Literata Variable', Georgia, serif",
    fontWeight: '600',
    sizes: { h1: { fontSize: '2rem' }, h2: { fontSize: '1.375rem' }, h3: { fontSize: '1.125rem' } },
  },
  components: {
    Anchor: { defaultProps: { underline: 'always' } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm', miw: 'max-content' } },
    Button: roomy,
    Modal: { defaultProps: { centered: true, closeButtonProps: { 'aria-label': 'Close' } } },
    NativeSelect: roomy,
    NumberInput: roomy,
    Select: roomy,
    Table: { defaultProps: { verticalSpacing: 'sm', fz: 'md' } },
    Textarea: roomy,
    TextInput: roomy,
  },
});

export const cssVariables: CSSVariablesResolver = () => {
  const light: Record<string, string> = {
    '--mantine-color-body': palette.paper,
    '--mantine-color-error': palette.danger,
  };

  for (const [name, { ink, tint }] of Object.entries(inks)) {
    light[`--mantine-color-${name}-filled-hover`] = darken(ink, 0.2);
    light[`--mantine-color-${name}-light`] = tint;
    light[`--mantine-color-${name}-light-hover`] = darken(tint, 0.04);
  }

  const variables = {
    '--paper': palette.paper,
    '--raised': palette.raised,
    '--ink': palette.ink,
    '--faded': palette.faded,
    '--hairline': palette.hairline,
    '--outline': palette.outline,
    '--accent': accent.ink,
  };
  return { variables, light, dark: {} };
};
