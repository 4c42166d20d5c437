import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../session/runtime.ts';

/** Whoever signs in or out starts afresh at Home, and goes on to whatever they signed in for. */
export function useLandingAfterSignIn(): void {
  const { auth } = useRuntime();
  const session = useStore(auth.session);

  useEffect(() => {
    if (auth.sessionNumber === 0) return;
    router.dismissTo('/');
    if (session.account?.deletionRequestedAt) return;
    const path = auth.pathAfterSignIn();
    auth.afterSignIn.save(null);
    if (path && session.account) router.push(path);
  }, [auth, session]);
}
