export {
  type ApiClient,
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type TokenOptions,
} from './apiClient';
export { queryClient } from './queryClient';
export { useIsOffline } from './useIsOffline';
