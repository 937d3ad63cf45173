import { useTranslation } from 'react-i18next';
import type { SourceFile } from '../../device/files';
import { useServices } from '../../device/ServicesContext';
import { useRuntime } from '../../startup/runtime';
import { updateSettings } from '../settings/settingsRepository';
import type { PhotoSource } from './PhotoAccessDialog';

export type AttachmentSource = PhotoSource | 'files';

/** Returns a function that opens a picker. A cancelled, refused or failed picker gives no files. */
export function useOpenPicker(
  pageId: string,
  onDenied: (source: PhotoSource) => void,
): (source: AttachmentSource) => Promise<SourceFile[]> {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { database, toasts } = useRuntime();

  async function openPicker(source: AttachmentSource): Promise<SourceFile[]> {
    if (source === 'files') return pickers.pickFiles();
    // Only importPendingPhotos reads this. On a full disk the import reports the failure.
    await updateSettings(database, { lastPickerPageId: pageId }).catch(() => undefined);
    const result = await (source === 'camera' ? pickers.takePhoto() : pickers.pickPhotos());
    if (result !== 'denied') return result;
    onDenied(source);
    return [];
  }

  return (source) =>
    openPicker(source).catch(() => {
      toasts.show({ message: t(`attachments.pickerFailed.${source}`) });
      return [];
    });
}
