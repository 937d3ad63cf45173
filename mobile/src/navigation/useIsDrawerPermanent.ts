import { useWindowDimensions } from 'react-native';
import { breakpoint } from '../theme/tokens';

export function useIsDrawerPermanent(): boolean {
  return useWindowDimensions().width >= breakpoint.permanentDrawer;
}
