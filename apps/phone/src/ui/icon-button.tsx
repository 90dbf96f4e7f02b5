import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from './icon';
import { touchTarget } from './theme';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
}

const usualSize = 24;
const largestSize = 34;

export function IconButton({ icon, label, onPress, selected, disabled }: Props) {
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={Math.min(usualSize * fontScale, largestSize)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, alignItems: 'center', justifyContent: 'center' },
});
