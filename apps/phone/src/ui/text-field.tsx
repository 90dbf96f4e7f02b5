import type { ComponentPropsWithRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { LiveText } from './live-text';
import { Text } from './text';
import { radius, space, touchTarget, typography, useTheme } from './theme';

interface Props extends Omit<ComponentPropsWithRef<typeof TextInput>, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...input }: Props) {
  const theme = useTheme();
  const borderColor = error ? theme.danger : theme.outline;

  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        placeholderTextColor={theme.faded}
        cursorColor={theme.accent}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: theme.ink, backgroundColor: theme.raised, borderColor },
        ]}
        {...input}
      />
      {error !== undefined && (
        <LiveText role="alert" variant="caption" tone="danger">
          {error}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: touchTarget,
    borderWidth: 1,
    borderRadius: radius,
    padding: space.m,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: touchTarget * 3, textAlignVertical: 'top' },
});
