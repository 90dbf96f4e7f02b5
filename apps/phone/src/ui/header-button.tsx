import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

// The native header keeps its height whatever the size of text.
const mostGrowth = 1.3;

export function HeaderButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={{ justifyContent: 'center', paddingHorizontal: space.m }}>
      <Text variant="strong" tone="accent" maxFontSizeMultiplier={mostGrowth}>
        {label}
      </Text>
    </Touchable>
  );
}
