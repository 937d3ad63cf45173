import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SourceFile } from '../../../device/files';
import { useServices } from '../../../device/ServicesContext';
import { useRuntime } from '../../../startup/runtime';
import { updateSettings } from '../../settings/settingsRepository';
import type { PhotoSource } from '../PhotoAccessDialog';

export type AttachmentSource = PhotoSource | 'files';

/** Returns a function that opens a picker and attaches its result to the page. */
export function usePickAttachments(
  pageId: string,
  onDenied: (source: PhotoSource) => void,
): (source: AttachmentSource) => Promise<void> {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { database, fileImporter, screenRequests, toasts } = useRuntime();
  const isPageOpen = useRef(false);

  useEffect(() => {
    isPageOpen.current = true;
    return () => {
      isPageOpen.current = false;
    };
  }, []);

  async function openPicker(source: AttachmentSource): Promise<SourceFile[]> {
    if (source === 'files') return pickers.pickFiles();
    // Only importPendingPhotos reads this. On a full disk the import reports the failure.
    await updateSettings(database, { lastPickerPageId: pageId }).catch(() => undefined);
    const result = await (source === 'camera' ? pickers.takePhoto() : pickers.pickPhotos());
    if (result !== 'denied') return result;
    onDenied(source);
    return [];
  }

  return async (source) => {
    const sources = await openPicker(source).catch(() => {
      toasts.show({ message: t(`attachments.pickerFailed.${source}`) });
      return [];
    });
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
