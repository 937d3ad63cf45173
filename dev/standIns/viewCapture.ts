import type { ViewCapture } from '@daybinder/mobile/src/device/viewCapture';
import { toBlob } from 'html-to-image';

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    // In react-native-web, the ref of a View is its element.
    const blob = await toBlob(view as unknown as HTMLElement);
    if (!blob) throw new Error('cannot encode the view as a PNG');
    return URL.createObjectURL(blob);
  },
};
