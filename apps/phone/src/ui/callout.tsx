import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from './theme';

/** A box that stands apart from the page. Unlike a `Notice`, it may hold controls. */
export function Callout({ children }: { children: ReactNode }) {
  const theme = useTheme();

  return (
    <View style={[styles.callout, { backgroundColor: theme.raised, borderColor: theme.accent }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: space.s, borderLeftWidth: space.xs, padding: space.m },
});
