import type { ShareIntents } from '@daybinder/mobile/src/device/shareIntents';
import { toSourceFile } from './pickers';

/** Dropping files, text or a link on the window stands in for a share from another app. */
export const shareIntents: ShareIntents = {
  subscribe(listener) {
    function handleDrop(event: DragEvent): void {
      event.preventDefault();
      listener({
        files: Array.from(event.dataTransfer?.files ?? [], toSourceFile),
        text: event.dataTransfer?.getData('text/plain') ?? '',
        title: '',
      });
    }

    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    // Cancelling dragstart keeps the app's own images from being dropped as a share.
    window.addEventListener('dragstart', (event) => event.preventDefault(), options);
    window.addEventListener('dragover', (event) => event.preventDefault(), options);
    window.addEventListener('drop', handleDrop, options);
    return () => subscription.abort();
  },
};
