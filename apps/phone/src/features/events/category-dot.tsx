import type { EventCategory } from '@parish/contract';
import { View } from 'react-native';
import { useTheme } from '../../ui/theme';

export function CategoryDot({ category, size }: { category: EventCategory; size: number }) {
  const backgroundColor = useTheme().category[category];

  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
