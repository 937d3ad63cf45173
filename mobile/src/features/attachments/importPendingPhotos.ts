import type { Database } from '../../db/database';
import type { Pickers } from '../../device/pickers';
import type { ScreenRequests } from '../../navigation/screenRequests';
import { getSettings } from '../settings/settingsRepository';
import type { FileImporter } from './fileImporter';

/** Android can end the app while the camera is open. This attaches that photo and reopens its page. */
export async function importPendingPhotos(
  database: Database,
  pickers: Pickers,
  fileImporter: FileImporter,
  screenRequests: ScreenRequests,
): Promise<void> {
  const photos = await pickers.recoverPendingPhotos();
  if (photos.length === 0) return;
  const { lastPickerPageId: pageId } = await getSettings(database);
  if (pageId === null) return;
  screenRequests.enqueue(() => ({ screen: 'Page', params: { pageId } }));
  await fileImporter.importFiles(pageId, photos);
}
