import type { SourceFile } from '@daybinder/mobile/src/device/files';
import type { Pickers } from '@daybinder/mobile/src/device/pickers';

export function toSourceFile(file: File): SourceFile {
  return { uri: URL.createObjectURL(file), name: file.name || null, mime: file.type || null };
}

function openFileInput(properties: Partial<HTMLInputElement>): Promise<SourceFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file' }, properties);
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], toSourceFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const pickers: Pickers = {
  takePhoto: async () =>
    window.preview.deniedPhotoSource === 'camera'
      ? 'denied'
      : openFileInput({ accept: 'image/*', capture: 'environment' }),
  pickPhotos: async () =>
    window.preview.deniedPhotoSource === 'library'
      ? 'denied'
      : openFileInput({ accept: 'image/*', multiple: true }),
  pickFiles: () => openFileInput({ multiple: true }),
  pickSingleFile: async () => (await openFileInput({}))[0] ?? null,
  recoverPendingPhotos: () => Promise.resolve([]),
};
