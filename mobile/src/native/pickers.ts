import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { SourceFile } from '../device/files';
import type { Pickers } from '../device/pickers';
import { hasErrorCode } from './hasErrorCode';

const PERMISSION_ERROR_CODES = ['ERR_USER_REJECTED_PERMISSIONS'];

function toSourceFiles({ assets }: ImagePickerResult): SourceFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? 'image/jpeg',
  }));
}

function mapPermissionError(error: unknown): 'denied' {
  if (hasErrorCode(error, PERMISSION_ERROR_CODES)) return 'denied';
  throw error;
}

async function pickDocuments(options: { multiple: boolean }): Promise<SourceFile[]> {
  // With copyToCacheDirectory, one unreadable file fails the whole selection.
  const { assets } = await getDocumentAsync({ ...options, copyToCacheDirectory: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({ uri, name, mime: mimeType ?? null }));
}

export const pickers: Pickers = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return launchCameraAsync({ mediaTypes: 'images' }).then(
      // The camera's file name is a random id.
      (result) => toSourceFiles(result).map((file) => ({ ...file, name: null })),
      mapPermissionError,
    );
  },
  // The system's photo picker needs no permission request.
  pickPhotos: () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }).then(toSourceFiles, mapPermissionError),
  pickFiles: () => pickDocuments({ multiple: true }),
  pickSingleFile: async () => (await pickDocuments({ multiple: false }))[0] ?? null,
  async recoverPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toSourceFiles(result) : [];
  },
};
