import type { FileSharing, OutgoingFile } from '@daybinder/mobile/src/device/fileSharing';
import { toSafeFileName } from '@daybinder/mobile/src/lib/fileName';

function downloadFile({ uri, name }: OutgoingFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: toSafeFileName(name) }).click();
}

/** A download stands in for the share sheet and for the system viewer. */
export const fileSharing: FileSharing = {
  shareFile(file) {
    downloadFile(file);
    return Promise.resolve();
  },
  shareTextFile: ({ text, name, mime }) =>
    fileSharing.shareFile({
      uri: URL.createObjectURL(new Blob([text], { type: mime })),
      name,
      mime,
    }),
  openInSystemViewer(file) {
    const hasViewer = !window.preview.isSystemViewerMissing;
    if (hasViewer) downloadFile(file);
    return Promise.resolve(hasViewer);
  },
};
