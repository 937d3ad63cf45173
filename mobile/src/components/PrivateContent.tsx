import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentVisibility, useIsAwaitingUnlock } from './contentVisibility';

/**
 * Hides `children` from sight, touch and screen readers behind the lock, and keeps their state.
 * The root of each native window needs one: the app's and every modal's.
 */
export function PrivateContent({ children }: PropsWithChildren): ReactElement {
  const visibility = useContentVisibility();
  const isAwaitingUnlock = useIsAwaitingUnlock();
  return (
    // Without `collapsable`, each change of style would move the children to another native parent.
    <View collapsable={false} aria-hidden={visibility === 'locked'} style={styles[visibility]}>
      {!isAwaitingUnlock && children}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  covered: { flex: 1, opacity: 0 },
  locked: { flex: 1, opacity: 0, pointerEvents: 'none' },
});
