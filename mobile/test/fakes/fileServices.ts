import type { SourceFile } from '../../src/device/files';
import type { PickerResult } from '../../src/device/pickers';
import type { SharedContent } from '../../src/device/shareIntents';
import { createEmitter } from '../../src/lib/emitter';
import { createFakeFiles } from './files';
import { createFakeFileTransfer } from './fileTransfer';
import { createFakePrinting } from './printing';

export const ENCODED_JPEG_BYTES = 512;
const CAPTURE_URI = 'file:///cache/capture.png';
const CAPTURE_BYTES = 2048;

/** Fakes of the services that exchange files. The pickers start out cancelled. */
export function createFakeFileServices() {
  const files = createFakeFiles();
  return {
    // Tests that need real zip files use createMemoryArchives.
    archives: {
      createArchive: jest.fn(() => Promise.resolve()),
      listEntries: jest.fn(() => Promise.resolve([])),
      extractEntries: jest.fn(() => Promise.resolve()),
    },
    files,
    fileSharing: {
      shareFile: jest.fn(() => Promise.resolve()),
      shareTextFile: jest.fn(() => Promise.resolve()),
      openInSystemViewer: jest.fn(() => Promise.resolve(true)),
    },
    fileTransfer: createFakeFileTransfer(files),
    imageProcessor: {
      encodeJpeg: jest.fn((sourceUri: string) => {
        const jpegUri = `${sourceUri}.encoded.jpg`;
        files.sizesByUri.set(jpegUri, ENCODED_JPEG_BYTES);
        return Promise.resolve(jpegUri);
      }),
      getImageSize: () => Promise.resolve({ width: 400, height: 300 }),
    },
    PdfView: () => null,
    pickers: {
      takePhoto: jest.fn(() => Promise.resolve<PickerResult>([])),
      pickPhotos: jest.fn(() => Promise.resolve<PickerResult>([])),
      pickFiles: jest.fn(() => Promise.resolve<SourceFile[]>([])),
      pickSingleFile: jest.fn(() => Promise.resolve<SourceFile | null>(null)),
      recoverPendingPhotos: jest.fn(() => Promise.resolve<SourceFile[]>([])),
    },
    printing: createFakePrinting(),
    shareIntents: createEmitter<SharedContent>(),
    viewCapture: {
      capturePng() {
        files.sizesByUri.set(CAPTURE_URI, CAPTURE_BYTES);
        return Promise.resolve(CAPTURE_URI);
      },
    },
  };
}
