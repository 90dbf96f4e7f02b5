import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

/** A line of text that leads to another screen. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable role="link" aria-label={label} onPress={onPress} style={styles.link}>
      <Text variant="strong" tone="accent">
        {label}
      </Text>
      <Icon name="arrow-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
