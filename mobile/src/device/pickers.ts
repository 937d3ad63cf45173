import type { SourceFile } from './files';

/** A cancelled picker gives an empty list. `denied` means that the permission is refused. */
export type PickerResult = SourceFile[] | 'denied';

export interface Pickers {
  takePhoto: () => Promise<PickerResult>;
  pickPhotos: () => Promise<PickerResult>;
  pickFiles: () => Promise<SourceFile[]>;
  /** Resolves to null if the user cancels. */
  pickSingleFile: () => Promise<SourceFile | null>;
  /** Returns, once, the result of a photo picker that was open when Android ended the app. */
  recoverPendingPhotos: () => Promise<SourceFile[]>;
}
