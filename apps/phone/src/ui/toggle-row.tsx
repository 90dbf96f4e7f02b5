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
}

export function ToggleRow({ label, hint, value, onChange, disabled = false }: Props) {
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
        </View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={space.s}
          trackColor={{ true: theme.accent, false: theme.outline }}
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
