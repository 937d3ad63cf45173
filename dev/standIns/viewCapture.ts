import type { ViewCapture } from '@daybinder/mobile/src/device/viewCapture';
import { toBlob } from 'html-to-image';

export const viewCapture: ViewCapture = {
  async capturePng(view) {
    if (window.preview.isViewCaptureFailing) throw new Error('isViewCaptureFailing is set');
    // In react-native-web, the ref of a View is its element.
    const element = view as unknown as HTMLElement;
    // toBlob lays out a copy at fixed widths, where a text that exactly fills its box can wrap.
    element.querySelectorAll<HTMLElement>('[dir=auto]').forEach((text) => {
      text.style.alignSelf = 'stretch';
    });
    const blob = await toBlob(element);
    if (!blob) throw new Error('cannot encode the view as a PNG');
    return URL.createObjectURL(blob);
  },
};
