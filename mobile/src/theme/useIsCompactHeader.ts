import { useWindowDimensions } from 'react-native';
import { useIsCompactWindow } from './useIsCompactWindow';

/** True when a header has room for its short labels only: in a compact window, or at large text. */
export function useIsCompactHeader(): boolean {
  const { fontScale } = useWindowDimensions();
  return useIsCompactWindow() || fontScale > 1;
}
