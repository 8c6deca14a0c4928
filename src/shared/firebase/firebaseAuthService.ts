import { ApiError } from '@arrivolt/core';
import {
  type Auth,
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
import { Mutex } from 'async-mutex';

import type { Account, AuthService } from '../dependencies';

function getAccount(user: User | null): Account | null {
  return user?.email ? { userId: user.uid, email: user.email } : null;
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  // An anonymous sign-in that ended after a sign-in by e-mail would replace the rider's session.
  const sessionMutex = new Mutex();

  async function getOrCreateUser(): Promise<User> {
    return auth.currentUser ?? (await signInAnonymously(auth)).user;
  }

  function getCurrentUser(): User {
    if (!auth.currentUser) throw new ApiError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
  }

  return {
    subscribeToAccount: (listener) =>
      onAuthStateChanged(auth, (user) => listener(getAccount(user))),

    async getIdToken(userId) {
      await auth.authStateReady();
      if (userId !== undefined && getCurrentUser().uid !== userId) {
        throw new ApiError('unauthenticated', 'userId differs from auth.currentUser.uid');
      }
      const user = auth.currentUser ?? (await sessionMutex.runExclusive(getOrCreateUser));
      return user.getIdToken();
    },

    async signIn({ email, password }) {
      await sessionMutex.runExclusive(() => signInWithEmailAndPassword(auth, email, password));
    },

    async createAccount({ email, password }) {
      await sessionMutex.runExclusive(() => createUserWithEmailAndPassword(auth, email, password));
    },

    async sendPasswordReset(email, language) {
      // Firebase names its e-mail templates by region, not by script.
      auth.languageCode = language === 'zh-Hans' ? 'zh-CN' : language;
      await sendPasswordResetEmail(auth, email);
    },

    signOut: () => signOut(auth),

    async reauthenticate(password) {
      const user = getCurrentUser();
      await reauthenticateWithCredential(
        user,
        EmailAuthProvider.credential(user.email ?? '', password)
      );
    },

    deleteAccount: async () => deleteUser(getCurrentUser()),
  };
}
