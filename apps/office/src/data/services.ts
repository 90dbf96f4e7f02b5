import { createOfficeClient } from '@parish/client/office';
import { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { createSession } from './session';

export type Services = ReturnType<typeof createServices>;
export type OfficeClient = Services['api'];

/** Builds what lives as long as the tab does. Pages reach it through `useServices`. */
export function createServices(baseUrl: string) {
  // The client already retries, and says when the server is out of reach.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });

  // Clear the previous user's data, since the computer may be shared.
  const session = createSession({ onChange: () => queryClient.clear() });

  const api = createOfficeClient({
    baseUrl,
    fetch: (input, options) => fetch(input, options),
    token: () => session.store.getState().token ?? undefined,
    onTokenRefused: (token) => {
      if (token === session.store.getState().token) session.forget();
    },
  });

  return { api, queryClient, session, newId: (): string => crypto.randomUUID() };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point must hand in the services');
  return services;
}
