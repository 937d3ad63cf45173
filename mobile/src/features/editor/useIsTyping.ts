import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import type { EditorBridge } from './EditorBridge';

/** True from when the page takes focus until it loses focus or the keyboard is hidden. */
export function useIsTyping(bridge: EditorBridge): boolean {
  const [isTyping, setIsTyping] = useState(bridge.isFocused.get);

  useEffect(() => {
    const unsubscribeFromFocus = bridge.isFocused.subscribe(setIsTyping);
    // Android Back hides the keyboard and leaves the focus where it is.
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(bridge.isFocused.get())),
    ];
    return () => {
      unsubscribeFromFocus();
      for (const subscription of subscriptions) subscription.remove();
    };
  }, [bridge]);

  return isTyping;
}
