import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../startup/runtime';
import type { EditorSession } from './EditorSession';

/** Closes the editor when a pull has erased its page. Closing saves, which enqueues unsaved text. */
export function useCloseWhenErased(session: EditorSession | null, onClose: () => void): void {
  const { t } = useTranslation();
  const { toasts } = useRuntime();
  // `onClose` goes back, which from a covered screen would close the screen above it.
  const isFocused = useIsFocused();

  const closeIfErased = useEffectEvent(() => {
    if (!session?.isErased.get()) return;
    const hasUnsavedText = session.saveStatus.get() !== 'saved';
    toasts.show({ message: t(hasUnsavedText ? 'editor.erasedWithEdits' : 'editor.erased') });
    onClose();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    closeIfErased();
    return session?.isErased.subscribe(() => closeIfErased());
  }, [isFocused, session]);
}
