import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../startup/runtime';
import type { PhotoSource } from '../PhotoAccessDialog';
import { useOpenPicker, type AttachmentSource } from '../useOpenPicker';

/** Returns a function that opens a picker and attaches its result to the page. */
export function usePickAttachments(
  pageId: string,
  onDenied: (source: PhotoSource) => void,
): (source: AttachmentSource) => Promise<void> {
  const { t } = useTranslation();
  const openPicker = useOpenPicker(pageId, onDenied);
  const { fileImporter, screenRequests, toasts } = useRuntime();
  const isPageOpen = useRef(false);

  useEffect(() => {
    isPageOpen.current = true;
    return () => {
      isPageOpen.current = false;
    };
  }, []);

  return async (source) => {
    const sources = await openPicker(source);
    if (sources.length === 0) return;
    fileImporter.dismissFailures(pageId);
    const failureCount = await fileImporter.importFiles(pageId, sources);
    // An open page lists its failures itself.
    if (failureCount === 0 || isPageOpen.current) return;
    toasts.show({
      message: t('attachments.import.failed', { count: failureCount }),
      action: {
        label: t('attachments.import.showFailures'),
        onPress: () => screenRequests.enqueue(() => ({ screen: 'Page', params: { pageId } })),
      },
    });
  };
}
