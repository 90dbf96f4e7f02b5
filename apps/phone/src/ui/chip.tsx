import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, space, touchTarget, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** For a screen reader, where the label alone would be unclear. */
  spokenLabel?: string;
  onPress: () => void;
  /** A tab or a radio is one of a set, a checkbox is on or off, and a button just acts. */
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
  selected?: boolean;
  leading?: ReactNode;
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  role = 'button',
  selected = false,
  leading,
}: Props) {
  const theme = useTheme();
  const isCheckable = role === 'checkbox' || role === 'radio';
  const state = isCheckable ? { 'aria-checked': selected } : { 'aria-selected': selected };
  const colours = selected
    ? { borderColor: theme.accent, backgroundColor: theme.accent }
    : { borderColor: theme.hairline, backgroundColor: theme.raised };

  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      {...state}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, colours]}>
        {leading}
        <Text variant="label" tone={selected ? 'paper' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function Chips({
  role,
  children,
}: {
  role?: 'tablist' | 'radiogroup';
  children: ReactNode;
}) {
  return (
    <View role={role} style={styles.chips}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  target: {
    minWidth: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderRadius: radius,
    paddingVertical: space.s,
    paddingHorizontal: space.s - 1,
  },
});
