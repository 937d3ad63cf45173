import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from 'expo-share-intent';
import { Platform } from 'react-native';
import type { SourceFile } from '../device/files';
import type { SharedContent, ShareIntents } from '../device/shareIntents';
import { deliverQueuedIntents } from './intentQueue';

const ANDROID_INTENT_ACTIONS = [
  'android.intent.action.SEND',
  'android.intent.action.SEND_MULTIPLE',
  'android.intent.action.VIEW',
];

/** JSON text on iOS, an object on Android. */
type NativePayload = Parameters<typeof parseShareIntent>[0];

/** Android's `filePath` is a copy under the display name, so equal names overwrite each other. */
function preferContentUris(payload: NativePayload): NativePayload {
  if (typeof payload === 'string' || !payload.files) return payload;
  return { ...payload, files: payload.files.map((file) => ({ ...file, filePath: '' })) };
}

function toSharedContent(payload: NativePayload): SharedContent {
  const { files, text, meta } = parseShareIntent(preferContentUris(payload), {});
  return {
    files: (files ?? []).map((file) => ({
      uri: file.path,
      name: file.fileName,
      mime: file.mimeType,
    })),
    text: text ?? '',
    title: meta?.title ?? '',
  };
}

/** A content: URI does not include the file's name, but a copy into a directory gets that name. */
async function copyContentFile(uri: string): Promise<SourceFile> {
  const unreadFile = { uri, name: null, mime: null };
  try {
    const source = new File(uri);
    const directory = new Directory(Paths.cache, 'incoming', randomUUID());
    directory.create({ intermediates: true });
    await source.copy(directory);
    const [copy] = directory.list();
    return copy ? { uri: copy.uri, name: copy.name, mime: source.type } : unreadFile;
  } catch {
    // The import reads the URI again and reports the cause.
    return unreadFile;
  }
}

// This uses the library's module instead of its hook, so that a share does not depend on what is mounted.
export function createShareIntents(): ShareIntents {
  let hasReadLaunchUrl = false;

  return {
    subscribe(listener) {
      const emitFile = (file: SourceFile): void => listener({ files: [file], text: '', title: '' });

      function handleUrl(url: string | null): void {
        if (url === null) return;
        if (Platform.OS === 'android') {
          if (url.startsWith('content:')) void copyContentFile(url).then(emitFile);
        } else if (url.startsWith('file:')) {
          emitFile({ uri: url, name: new File(url).name, mime: null });
        } else if (url.startsWith(`${String(getScheme())}://dataUrl=`)) {
          ShareIntentModule?.getShareIntent(url);
        }
      }

      const urlSubscription = addEventListener('url', ({ url }) => handleUrl(url));
      const shareSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
        const content = toSharedContent(value);
        // Android also reports "Open with" of a text file here, with its URI as the text.
        if (!content.text.startsWith('content://')) listener(content);
      });

      if (Platform.OS === 'android') {
        deliverQueuedIntents(ANDROID_INTENT_ACTIONS);
      } else if (!hasReadLaunchUrl) {
        hasReadLaunchUrl = true;
        void getInitialURL().then(handleUrl);
      }
      return () => {
        urlSubscription.remove();
        shareSubscription?.remove();
      };
    },
  };
}
