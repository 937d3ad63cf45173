import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

/** True on the smallest phones, and on any phone in landscape. */
export function useIsCompactWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
