import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';

type ScreenProps = PropsWithChildren<{ background?: 'background' | 'surface' }>;

/** Applies the top and side insets. Content applies the bottom inset, so that lists scroll under it. */
export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const style = {
    flex: 1,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors[background],
  };
  return <View style={style}>{children}</View>;
}
