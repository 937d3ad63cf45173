import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsDrawerPermanent } from './useIsDrawerPermanent';

export function useIsDrawerClosed(): boolean {
  const isPermanent = useIsDrawerPermanent();
  return useDrawerStatus() === 'closed' && !isPermanent;
}
