import { createAttachmentNotebook } from '../../../test/attachments';
import { createScreenRequests } from '../../navigation/screenRequests';
import { updateSettings } from '../settings/settingsRepository';
import { importPendingPhotos } from './importPendingPhotos';

test('attaches a recovered photo to the page that opened the camera', async () => {
  const { services, database, fileImporter, pageId, addSourceFile, listRows } =
    await createAttachmentNotebook();
  await updateSettings(database, { lastPickerPageId: pageId });
  services.pickers.recoverPendingPhotos.mockResolvedValue([addSourceFile('Receipt.jpg')]);
  await importPendingPhotos(database, services.pickers, fileImporter, createScreenRequests());
  expect(await listRows()).toMatchObject([{ name: 'Receipt.jpg' }]);
});
