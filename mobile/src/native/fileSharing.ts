import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileSharing } from '../device/fileSharing';
import { hasErrorCode } from './hasErrorCode';
import { createNamedCopy, discardOutgoingFiles, prepareNamedFile } from './outgoingFiles';

/** From Android and iOS respectively. */
const NO_VIEWER_ERROR_CODES = ['ENOAPP', 'EINVAL'];

export function createFileSharing(): FileSharing {
  discardOutgoingFiles();

  return {
    async shareFile(file) {
      await shareAsync(await createNamedCopy(file), { mimeType: file.mime });
    },
    async shareTextFile({ text, name, mime }) {
      const file = prepareNamedFile(name);
      file.write(text);
      await shareAsync(file.uri, { mimeType: mime });
    },
    async openInSystemViewer(file) {
      const path = decodeURIComponent((await createNamedCopy(file)).replace('file://', ''));
      try {
        if (Platform.OS === 'ios') await BlobUtil.ios.openDocument(path);
        else await BlobUtil.android.actionViewIntent(path, file.mime);
        return true;
      } catch (error) {
        if (hasErrorCode(error, NO_VIEWER_ERROR_CODES)) return false;
        throw error;
      }
    },
  };
}
