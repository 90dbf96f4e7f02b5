import { QueryClient } from '@tanstack/react-query';

// The client already retries, and says when the server is out of reach.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
});
