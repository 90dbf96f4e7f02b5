import type { EventCategory } from '@parish/contract';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../../ui/theme';

/** Each category has a shape as well as a colour: a disc, a square, a diamond and a ring. */
export function CategoryDot({ category, size }: { category: EventCategory; size: number }) {
  const colour = useTheme().category[category];

  const shapes: Record<EventCategory, ViewStyle> = {
    mass: { backgroundColor: colour, borderRadius: size / 2 },
    confession: { backgroundColor: colour },
    adoration: { backgroundColor: colour, transform: [{ rotate: '45deg' }, { scale: 0.85 }] },
    event: { borderColor: colour, borderWidth: 1.5, borderRadius: size / 2 },
  };

  return <View style={[{ width: size, height: size }, shapes[category]]} />;
}
