import '@fontsource-variable/literata/index.css';
import '@fontsource-variable/literata/wght-italic.css';
import '@mantine/core/styles.layer.css';
import '@mantine/dropzone/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './ui/theme.css';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { ClockContext, type Clock } from './data/clock';
import { ServicesContext, type Services } from './data/services';
import { routes } from './routes';
import { cssVariables, theme } from './ui/theme';

const router = createBrowserRouter(routes, { basename: '/office' });

export function App({ clock, services }: { clock: Clock; services: Services }) {
  return (
    <ClockContext value={clock}>
      <ServicesContext value={services}>
        <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="light">
          <QueryClientProvider client={services.queryClient}>
            <ModalsProvider>
              <RouterProvider router={router} />
            </ModalsProvider>
            <Notifications position="bottom-center" />
          </QueryClientProvider>
        </MantineProvider>
      </ServicesContext>
    </ClockContext>
  );
}
