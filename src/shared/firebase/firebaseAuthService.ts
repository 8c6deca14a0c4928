import { ApiError } from '@arrivolt/core';
import { Mutex } from 'async-mutex';
import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import pTimeout from 'p-timeout';

import { REQUEST_TIMEOUT_MS } from '../api';
import type { Account, AuthService } from '../dependencies';
import { convertTokenError } from './tokenError';

function getAccount(user: User | null): Account | null {
  return user?.email ? { userId: user.uid, email: user.email } : null;
}

/** A password reset must not reveal which addresses have an account. */
function ignoreUnknownEmail(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
}

export function createFirebaseAuthService(auth: Auth, timeoutMs = REQUEST_TIMEOUT_MS): AuthService {
  // An anonymous sign-in that ended after a sign-in by e-mail would replace the rider's session.
  const sessionMutex = new Mutex();

  async function getOrCreateUser(): Promise<User> {
    return auth.currentUser ?? (await signInAnonymously(auth)).user;
  }

  function getCurrentUser(): User {
    if (!auth.currentUser) throw new ApiError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
  }

  async function awaitWithTimeout(request: Promise<unknown>): Promise<void> {
    await pTimeout(request, { milliseconds: timeoutMs });
  }

  /** Discards a response that arrives after the timeout, when the rider has seen an error. */
  function startSession(authenticate: () => Promise<unknown>): Promise<void> {
    const deadlineMs = Date.now() + timeoutMs;
    const request = sessionMutex.runExclusive(() => {
      const unsubscribe = beforeAuthStateChanged(auth, () => {
        if (Date.now() >= deadlineMs) throw new Error(`Sign-in exceeded timeoutMs ${timeoutMs}`);
      });
      return authenticate().finally(unsubscribe);
    });
    return awaitWithTimeout(request);
  }

  return {
    subscribeToAccount: (listener) =>
      onAuthStateChanged(auth, (user) => listener(getAccount(user))),

    async getIdToken({ userId, forceRefresh } = {}) {
      await auth.authStateReady();
      if (userId !== undefined && getCurrentUser().uid !== userId) {
        throw new ApiError('unauthenticated', 'userId differs from auth.currentUser.uid');
      }
      const { currentUser } = auth;
      try {
        const user = currentUser ?? (await sessionMutex.runExclusive(getOrCreateUser));
        return await user.getIdToken(forceRefresh);
      } catch (error) {
        if (!(error instanceof FirebaseError)) throw error;
        const apiError = convertTokenError(error);
        // The SDK ends a revoked session itself, but not one whose refresh token is invalid.
        if (apiError.code === 'unauthenticated' && auth.currentUser === currentUser) {
          await signOut(auth);
        }
        throw apiError;
      }
    },

    signIn: ({ email, password }) =>
      startSession(() => signInWithEmailAndPassword(auth, email, password)),

    createAccount: ({ email, password }) =>
      startSession(() => createUserWithEmailAndPassword(auth, email, password)),

    async sendPasswordReset(email, language) {
      // Firebase names its e-mail templates by region, not by script.
      auth.languageCode = language === 'zh-Hans' ? 'zh-CN' : language;
      await awaitWithTimeout(sendPasswordResetEmail(auth, email)).catch(ignoreUnknownEmail);
    },

    signOut: () => signOut(auth),

    async reauthenticate(password) {
      const user = getCurrentUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await awaitWithTimeout(reauthenticateWithCredential(user, credential));
    },

    deleteAccount: async () => deleteUser(getCurrentUser()),
  };
}
