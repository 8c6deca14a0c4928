import type { Language } from '@arrivolt/core';

import type { TokenOptions } from '../api';

export interface Account {
  userId: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

/** A method rejects with a `TimeoutError`, or with an error that has a Firebase Auth `code`. */
export interface AuthService {
  /** Passes null for a guest, with or without an anonymous session. */
  subscribeToAccount: (listener: (account: Account | null) => void) => () => void;
  /**
   * Starts an anonymous session if there is no session. Rejects with an `ApiError`, whose code is
   * `unauthenticated` when the session was revoked or `userId` is not signed in.
   */
  getIdToken: (options?: TokenOptions) => Promise<string>;
  signIn: (credentials: Credentials) => Promise<void>;
  createAccount: (credentials: Credentials) => Promise<void>;
  sendPasswordReset: (email: string, language: Language) => Promise<void>;
  signOut: () => Promise<void>;
  reauthenticate: (password: string) => Promise<void>;
  deleteAccount: () => Promise<void>;
}
