import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../startup/runtime';

/** Wraps the controls at the bottom of a screen. While it is focused, toasts appear above them. */
export function ToastAnchor({ children }: PropsWithChildren): ReactElement {
  const { toasts } = useRuntime();
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const anchor = { height };
      toasts.anchor.set(anchor);
      return () => {
        // The next screen can set its anchor before this cleanup runs.
        if (toasts.anchor.get() === anchor) toasts.anchor.set(null);
      };
    }, [height, toasts]),
  );

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}
