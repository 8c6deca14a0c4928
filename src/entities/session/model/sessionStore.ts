import { create } from 'zustand';

import type { Account } from '@/shared/dependencies';

const useSessionStore = create<{ account: Account | null }>(() => ({ account: null }));

/** Returns null for a guest. */
export function useAccount(): Account | null {
  return useSessionStore((state) => state.account);
}

export function setAccount(account: Account | null): void {
  useSessionStore.setState({ account });
}
