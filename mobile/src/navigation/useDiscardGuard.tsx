import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DiscardDialog } from '../components/DiscardDialog';
import { useStackNavigation } from './routes';

interface DiscardGuard {
  /** Render it in the screen. */
  discardDialog: ReactElement | null;
  /** Goes back without asking, for use after a save. */
  leaveScreen: () => void;
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => unknown,
): DiscardGuard {
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isLeaving, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // The effect runs after the render that turns the guard off.
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  const discardDialog = blockedAction && (
    <DiscardDialog
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClosed={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen: () => setIsLeaving(true) };
}
