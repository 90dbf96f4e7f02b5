import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme, type Tone } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** The reader's own choice of size, on top of the phone's. */
  scale?: number;
}

// Display text is large already. Doubled, one long word would be wider than a small screen.
const mostDisplayGrowth = 1.5;

export function Text({ variant = 'body', tone = 'ink', scale = 1, style, ...props }: Props) {
  const theme = useTheme();
  const face = typography[variant];
  const isLarge = variant === 'display' || variant === 'headline';
  const size = { fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale };

  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? mostDisplayGrowth : undefined}
      style={[face, size, { color: theme[tone], flexShrink: 1 }, style]}
      {...props}
    />
  );
}
