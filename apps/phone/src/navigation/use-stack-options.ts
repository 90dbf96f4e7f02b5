import type { NativeStackNavigationOptions } from 'expo-router';
import { typography, useTheme } from '../ui/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const theme = useTheme();
  const { fontFamily, fontWeight, fontSize } = typography.title;

  return {
    title: '',
    headerTransparent: false,
    headerShadowVisible: true,
    headerStyle: { backgroundColor: theme.paper },
    headerTintColor: theme.accent,
    headerTitleStyle: { fontFamily, fontWeight, fontSize, color: theme.ink },
    headerBackButtonDisplayMode: 'minimal',
  };
}
