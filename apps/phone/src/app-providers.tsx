import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useToday } from './data/current-time';
import { ServicesContext } from './data/use-services';
import type { Device } from './device/device';
import { useCalendarRegion } from './features/favorites/use-favorites';
import { useCalendarDay } from './features/liturgy/use-calendar-days';
import { createServices, startServices } from './services';
import { AccentContext } from './ui/theme';

export function AppProviders({ device, children }: { device: Device; children: ReactNode }) {
  const [services] = useState(() => createServices(device));

  useEffect(() => startServices(services), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <TodaysAccent>{children}</TodaysAccent>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function TodaysAccent({ children }: { children: ReactNode }) {
  const today = useCalendarDay(useToday(), useCalendarRegion());

  return <AccentContext value={today?.celebrations[0].colour ?? 'gold'}>{children}</AccentContext>;
}
