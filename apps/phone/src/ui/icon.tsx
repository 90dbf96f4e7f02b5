import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';
import { useTheme, type Tone } from './theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ name, tone = 'accent', size = 22 }: Props) {
  const theme = useTheme();

  return <Ionicons name={name} size={size} color={theme[tone]} aria-hidden />;
}
