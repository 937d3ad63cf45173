// Stored files are named by id, so other apps get a file in the cache that has the user's name.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { OutgoingFile } from '../device/fileSharing';
import { toSafeFileName } from '../lib/fileName';
import { discardCacheDirectory, buildFileUri } from './files';

const OUTGOING_DIRECTORY = 'outgoing';

/** Returns a file that does not exist yet, in a new directory. */
export function prepareNamedFile(name: string): File {
  const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(buildFileUri(directory, toSafeFileName(name)));
}

export async function createNamedCopy({ uri, name }: OutgoingFile): Promise<string> {
  const copy = prepareNamedFile(name);
  await new File(uri).copy(copy);
  return copy.uri;
}

/** Call it at launch only: Android's share and print calls return before the file is read. */
export function discardOutgoingFiles(): void {
  discardCacheDirectory(OUTGOING_DIRECTORY);
}
