import { useWindowDimensions } from 'react-native';
import { breakpoint } from './tokens';

export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= breakpoint.twoPanes;
}
