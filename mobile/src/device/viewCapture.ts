import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Writes `view` to a temporary PNG file at the screen's pixel density, and returns its URI.
   * The view needs `collapsable={false}`, and its images must be displayed.
   */
  capturePng: (view: View) => Promise<string>;
}
