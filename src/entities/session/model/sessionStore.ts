import { z } from 'zod';
import { create } from 'zustand';

import type { Account } from '@/shared/dependencies';
import { createStoredValue } from '@/shared/storage';

interface SessionState {
  account: Account | null;
  isExpired: boolean;
}

/** Firebase Auth drops a revoked session without a reason, also while it restores one at launch. */
const storedIsSignedIn = createStoredValue({ key: 'isSignedIn', version: 1, schema: z.boolean() });

const useSessionStore = create<SessionState>(() => ({ account: null, isExpired: false }));

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

/** True from a sign-out that the rider did not request until the next sign-in or launch. */
export function useIsSessionExpired(): boolean {
  return useSessionStore((state) => state.isExpired);
}

export async function setAccount(account: Account | null): Promise<void> {
  if (account) {
    useSessionStore.setState({ account, isExpired: false });
    await storedIsSignedIn.write(true);
    return;
  }
  useSessionStore.setState({ account: null });
  if (await storedIsSignedIn.read()) {
    useSessionStore.setState({ isExpired: true });
    await storedIsSignedIn.remove();
  }
}

/** Runs `signOut` so that it does not count as an expiry. */
export async function endSession(signOut: () => Promise<void>): Promise<void> {
  await storedIsSignedIn.remove();
  try {
    await signOut();
  } catch (error) {
    await storedIsSignedIn.write(true);
    throw error;
  }
}
