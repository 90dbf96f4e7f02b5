import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** From edge to edge of a page. On a phone on its side, that is less than the window's width. */
export function usePageWidth() {
  const { left, right } = useSafeAreaInsets();

  return useWindowDimensions().width - left - right;
}
