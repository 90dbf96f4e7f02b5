import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, touchTarget, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** For a screen reader, where many buttons on a screen have the same label. */
  spokenLabel?: string;
  onPress: () => void;
  /** A screen has one filled button: its main action. */
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: 'accent' | 'danger' | 'faded';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  busy = false,
  disabled = false,
}: Props) {
  const theme = useTheme();
  const labelTone = variant === 'filled' ? 'paper' : tone;

  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && [styles.boxed, { borderColor: theme[tone] }],
        variant === 'filled' && { backgroundColor: theme[tone] },
      ]}
    >
      {busy && <ActivityIndicator color={theme[labelTone]} />}
      {!busy && icon && <Icon name={icon} tone={labelTone} size={20} />}
      <Text variant="strong" tone={labelTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  boxed: {
    borderWidth: 1,
    borderRadius: radius,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  label: { textAlign: 'center' },
});
