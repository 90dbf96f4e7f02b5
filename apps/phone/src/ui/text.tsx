import { Text as NativeText, useWindowDimensions, type TextProps } from 'react-native';
import { typography, useTheme, type Tone } from './theme';
import { growthThatFits } from './title-growth';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** The reader's own choice of size, on top of the phone's. */
  scale?: number;
}

// The two largest faces are large already.
const mostTitleGrowth = { display: 1.5, headline: 1.5, title: 2 };

// The page's margins, and a ribbon or a button.
const roomBesideTitle = 90;

export function Text(props: Props) {
  const { variant } = props;
  const isTitle = variant === 'display' || variant === 'headline' || variant === 'title';

  return isTitle ? <Title {...props} variant={variant} /> : <ThemedText {...props} />;
}

function Title(props: Props & { variant: keyof typeof mostTitleGrowth }) {
  const { width } = useWindowDimensions();
  const words = typeof props.children === 'string' ? props.children : '';

  const fitting = growthThatFits(
    words,
    typography[props.variant].fontSize,
    width - roomBesideTitle,
  );
  const mostGrowth = Math.min(fitting, mostTitleGrowth[props.variant]);

  return <ThemedText maxFontSizeMultiplier={mostGrowth} {...props} />;
}

function ThemedText({ variant = 'body', tone = 'ink', scale = 1, style, ...props }: Props) {
  const theme = useTheme();
  const face = typography[variant];
  const size = { fontSize: face.fontSize * scale, lineHeight: face.lineHeight * scale };

  return (
    <NativeText style={[face, size, { color: theme[tone], flexShrink: 1 }, style]} {...props} />
  );
}
