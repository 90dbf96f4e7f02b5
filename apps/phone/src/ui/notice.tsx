import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: IconName;
  tone?: 'accent' | 'danger';
  children: string;
}

/** Something that the user should know before going on. */
export function Notice({ icon, tone = 'accent', children }: Props) {
  const theme = useTheme();

  useAnnouncement(children);

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: theme.raised, borderColor: theme[tone] }]}
    >
      <Icon name={icon} tone={tone} />
      <Text>{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    borderLeftWidth: space.xs,
    padding: space.m,
  },
});
