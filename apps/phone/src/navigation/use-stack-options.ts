import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { typography, useTheme } from '../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const theme = useTheme();
  const reducesMotion = useReducedMotion();
  const { fontFamily, fontWeight, fontSize } = typography.title;

  return {
    title: '',
    animation: reducesMotion ? 'fade' : 'default',
    headerTransparent: false,
    headerShadowVisible: true,
    headerStyle: { backgroundColor: theme.paper },
    headerTintColor: theme.accent,
    headerTitleStyle: { fontFamily, fontWeight, fontSize, color: theme.ink },
    headerBackButtonDisplayMode: 'minimal',
  };
}
