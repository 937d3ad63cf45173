import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsCompactHeader } from './useIsCompactHeader';

test.each([
  { width: 390, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.3, expected: true },
  { width: 320, fontScale: 1, expected: true },
])(
  'at width $width and font scale $fontScale, a header is compact: $expected',
  ({ width, fontScale, expected }) => {
    Dimensions.set({ window: { width, height: 844, scale: 2, fontScale } });
    expect(renderHook(useIsCompactHeader).result.current).toBe(expected);
  },
);
