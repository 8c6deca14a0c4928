export const RIDER_CREDENTIALS = { email: 'rider@example.com', password: 'correct-password' };

function createAuthError(code) {
  return Object.assign(new Error(`Firebase: Error (${code}).`), { code });
}

/** Knows one account, `RIDER_CREDENTIALS`. */
export function createFakeAuthService({ isSignedIn = false } = {}) {
  const listeners = new Set();
  let account = null;

  function setEmail(email) {
    account = email && { userId: `user-${email}`, email };
    for (const listener of listeners) listener(account);
  }

  function checkPassword(password) {
    if (password !== RIDER_CREDENTIALS.password) throw createAuthError('auth/invalid-credential');
  }

  if (isSignedIn) setEmail(RIDER_CREDENTIALS.email);

  return {
    subscribeToAccount(listener) {
      listeners.add(listener);
      listener(account);
      return () => listeners.delete(listener);
    },
    getIdToken: async () => 'id-token',
    signIn: jest.fn(async ({ email, password }) => {
      checkPassword(password);
      setEmail(email);
    }),
    createAccount: jest.fn(async ({ email }) => {
      if (email === RIDER_CREDENTIALS.email) throw createAuthError('auth/email-already-in-use');
      setEmail(email);
    }),
    sendPasswordReset: jest.fn().mockResolvedValue(undefined),
    signOut: jest.fn(async () => setEmail(null)),
    reauthenticate: jest.fn(async (password) => checkPassword(password)),
    deleteAccount: jest.fn(async () => setEmail(null)),
  };
}
