import { TimeoutError } from 'p-timeout';

const REASONS_BY_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'noConnection',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/requires-recent-login': 'sessionExpired',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'sessionExpired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  networkError: 'noConnection',
  rateLimited: 'tooManyAttempts',
  timeout: 'timeout',
  unauthenticated: 'sessionExpired',
} as const;

export type AccountErrorReason = (typeof REASONS_BY_CODE)[keyof typeof REASONS_BY_CODE] | 'unknown';

/** Maps an error of Firebase Auth or of the API to the key of its message. */
export function getErrorReason(error: Error): AccountErrorReason {
  if (error instanceof TimeoutError) return 'timeout';
  if (!('code' in error)) return 'unknown';
  const reasons: Record<string, AccountErrorReason> = REASONS_BY_CODE;
  return reasons[String(error.code)] ?? 'unknown';
}
