import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { LiveText } from './live-text';
import { space } from './theme';

interface Props {
  icon: IconName;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props) {
  return (
    <View style={styles.state}>
      <Icon name={icon} tone="faded" size={32} />
      <LiveText tone="faded" style={styles.message}>
        {message}
      </LiveText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, paddingVertical: space.xl },
  message: { alignSelf: 'stretch', textAlign: 'center' },
});
