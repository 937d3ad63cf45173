import { findFocusedRoute, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { StackRoutes } from '../../navigation/routes';
import { useRuntime } from '../../startup/runtime';
import { useAccountState } from './useAccountState';

/** Screens with no text entry. `Main` is the stack before its first navigation. */
const INTERRUPTIBLE_ROUTES: string[] = [
  'Main',
  'TabsHome',
  'Day',
  'Trash',
  'Settings',
  'Account',
] satisfies (keyof StackRoutes | 'Main')[];

/** Shows sign-in once after the token has expired, as soon as the user is not in an editor. */
export function useSignInPrompt(): void {
  const { editorSessions, screenRequests } = useRuntime();
  const isExpired = useAccountState().status === 'expired';
  const hasPromptedRef = useRef(false);
  const canInterrupt = useNavigationState((state) => {
    const route = findFocusedRoute(state);
    const params = route?.params as { openPageId?: string } | undefined;
    return INTERRUPTIBLE_ROUTES.includes(route?.name ?? '') && params?.openPageId === undefined;
  });

  useEffect(() => {
    hasPromptedRef.current = false;
    if (isExpired) void editorSessions.saveAll();
  }, [editorSessions, isExpired]);

  useEffect(() => {
    if (!isExpired || !canInterrupt || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    screenRequests.enqueue(() => ({ screen: 'SignIn' }));
  }, [canInterrupt, isExpired, screenRequests]);
}
