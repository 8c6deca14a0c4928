import { ApiError, type ApiErrorCode } from '@arrivolt/core';
import type { FirebaseError } from 'firebase/app';

const API_CODES_BY_AUTH_CODE: Record<string, ApiErrorCode> = {
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/network-request-failed': 'networkError',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
};

export function convertTokenError({ code }: FirebaseError): ApiError {
  const apiCode = API_CODES_BY_AUTH_CODE[code] ?? 'internalError';
  return new ApiError(apiCode, `getIdToken failed with ${code}`);
}
