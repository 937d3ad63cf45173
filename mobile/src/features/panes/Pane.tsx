import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface PaneProps extends PropsWithChildren {
  /** The side that touches another pane, and so needs no safe area inset. */
  innerEdge: 'left' | 'right' | null;
  style: StyleProp<ViewStyle>;
}

export function Pane({ innerEdge, style, children }: PaneProps): ReactElement {
  const windowInsets = useSafeAreaInsets();
  const insets = useMemo(
    () => (innerEdge ? { ...windowInsets, [innerEdge]: 0 } : windowInsets),
    [innerEdge, windowInsets],
  );
  return (
    <SafeAreaInsetsContext value={insets}>
      <View style={style}>{children}</View>
    </SafeAreaInsetsContext>
  );
}
