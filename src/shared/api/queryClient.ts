import { QueryClient } from '@tanstack/react-query';

// By default, React Query pauses a request while offline, which would leave a screen loading.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
