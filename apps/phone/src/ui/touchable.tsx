import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { touchTarget } from './theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: tall enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, ...props }: Props) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        { minHeight: touchTarget, opacity: pressed || props.disabled ? 0.5 : 1 },
        style,
      ]}
      {...props}
    />
  );
}
