import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Session, User } from '../api';
import { useAccount, useOptionalAccount, useRuntime } from './DataProvider';

export function useIsSignedIn(): boolean {
  return useOptionalAccount() !== null;
}

export function useHasSessionExpired(): boolean {
  return useStore(useRuntime().store, state => state.hasSessionExpired);
}

/** Read the appearance and the default currency from `usePreferences`. */
export function useUser(): Pick<User, 'id' | 'email' | 'createdAt'> {
  return useAccount().user;
}

export function useStartSession(): (session: Session) => Promise<void> {
  const runtime = useRuntime();
  return session => runtime.signIn(session);
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => runtime.signOut() });
}

/** Also signs out and erases the user's upload queue. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: () => runtime.deleteAccount() });
}
