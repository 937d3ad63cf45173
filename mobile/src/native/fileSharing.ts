import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileSharing, OutgoingFile } from '../device/fileSharing';
import { toSafeFileName } from '../lib/fileName';
import { files, joinUri } from './files';
import { hasErrorCode } from './hasErrorCode';

const OUTGOING_DIRECTORY = 'outgoing';
/** From Android and iOS respectively. */
const NO_VIEWER_ERROR_CODES = ['ENOAPP', 'EINVAL'];

/** Stored files are named by id, so the other app gets a copy that has the user's name. */
async function createNamedCopy({ uri, name }: OutgoingFile): Promise<string> {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  const copy = new File(joinUri(directory, toSafeFileName(name)));
  await new File(uri).copy(copy);
  return copy.uri;
}

export function createFileSharing(): FileSharing {
  // Android's share call returns before the recipient reads, so copies stay until the next launch.
  files.discardTemporaryFile(Paths.join(Paths.cache, OUTGOING_DIRECTORY));

  return {
    async shareFile(file) {
      await shareAsync(await createNamedCopy(file), { mimeType: file.mime });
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
