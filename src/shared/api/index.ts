export {
  type ApiClient,
  createApiClient,
  REQUEST_TIMEOUT_MS,
  type TokenOptions,
} from './apiClient';
export { createUnnamedPlace, fetchPlaceAt } from './placeLookup';
export { queryClient } from './queryClient';
export { useIsOffline } from './useIsOffline';
