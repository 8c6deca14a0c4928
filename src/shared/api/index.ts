export { type ApiClient, createApiClient, REQUEST_TIMEOUT_MS } from './apiClient';
export { queryClient } from './queryClient';
export { useIsOffline } from './useIsOffline';
