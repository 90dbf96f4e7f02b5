import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Ruled } from './row';
import { Text } from './text';
import { space, touchTarget, useTheme } from './theme';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Goes under the hint, such as a link to what would enable the switch. */
  children?: ReactNode;
}

export function ToggleRow({ label, hint, value, onChange, disabled = false, children }: Props) {
  const theme = useTheme();

  return (
    <Ruled>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="strong" tone={disabled ? 'faded' : 'ink'} aria-hidden>
            {label}
          </Text>
          {hint !== undefined && (
            <Text variant="caption" tone="faded">
              {hint}
            </Text>
          )}
          {children}
        </View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={space.s}
          trackColor={{ true: theme.accent, false: theme.outline }}
          ios_backgroundColor={theme.outline}
          thumbColor={theme.liturgical.white.cloth}
        />
      </View>
    </Ruled>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});
