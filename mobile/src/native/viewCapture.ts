import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../device/viewCapture';

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    // On iOS, the default method can return a blank image for a view larger than the screen.
    const location = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: true,
    });
    // iOS returns a path, and Android a URI.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
