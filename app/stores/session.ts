import type { User } from '@aydede/core/auth';
import { create } from 'zustand';
import type { Account, OpenAccount } from '@/data/account';

interface SessionState {
  account: OpenAccount | null;
  user: User | null;
  /** A stored session was found, and its database is opening. */
  isRestoring: boolean;
  /** The server refused the last session, as opposed to the user signing out. */
  wasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  account: null,
  user: null,
  isRestoring: false,
  wasExpired: false,
}));

export function useHasAccount(): boolean {
  return useSessionStore((state) => state.account !== null);
}

export function useAccount(): Account {
  const account = useSessionStore((state) => state.account);
  if (!account) throw new Error('useAccount requires a signed-in session');
  return account;
}

export function useUser(): User {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useUser requires a signed-in session');
  return user;
}
