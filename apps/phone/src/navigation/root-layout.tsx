import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { OfflineAnnouncement } from '../ui/offline-banner';
import { useTheme } from '../ui/theme';
import { ScreenRefresher } from './screen-refresher';
import { SmsOfferOpener } from './sms-offer-opener';
import { useStackOptions } from './use-stack-options';

/** A screen that a link opens has the tabs behind it, so that Back leads somewhere. */
export const rootSettings = { anchor: '(tabs)' };

export function RootLayout() {
  const theme = useTheme();
  const colors = {
    primary: theme.accent,
    notification: theme.accent,
    background: theme.paper,
    card: theme.paper,
    text: theme.ink,
    border: theme.hairline,
  };

  return (
    <ThemeProvider value={{ ...DefaultTheme, dark: theme.isDark, colors }}>
      <StatusBar style="auto" />
      <OfflineAnnouncement />
      <ScreenRefresher />
      <SmsOfferOpener />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        <Stack.Screen name="welcome" options={{ headerShown: false, animation: 'none' }} />
        <Stack.Screen name="switch-parish" options={{ presentation: 'modal' }} />
        <Stack.Screen name="sms-offer" options={{ presentation: 'modal' }} />
      </Stack>
    </ThemeProvider>
  );
}
