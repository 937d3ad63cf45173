import type { Database } from '@daybinder/mobile/src/db/database';
import { insertRow } from '@daybinder/mobile/src/db/writeRow';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import { listAttachments } from '@daybinder/mobile/src/features/attachments/attachmentsRepository';
import {
  createAttachmentStorage,
  getAttachmentPath,
} from '@daybinder/mobile/src/features/attachments/attachmentStorage';
import { describeSourceFile } from '@daybinder/mobile/src/features/attachments/describeSourceFile';
import { subSeconds } from 'date-fns/subSeconds';
import { SAMPLE_AUDIO_DURATION_SEC } from './buildSampleAudio';
import { getPageId } from './getPageId';
import { drawPicture, PINES, RIDGE, SUNSET, TILES, WHITEBOARD, type Picture } from './pictures';

interface SampleAttachment {
  pageTitle: string;
  name: string;
  /** A picture to draw, or a file's URL. */
  content: Picture | string;
  isMissing?: boolean;
}

const FORECAST_URL = '/generated/forecast.pdf';
const COSTS_URL = `data:text/csv,${encodeURIComponent('Item,Cost\nTiles,420\nGrout,35\n')}`;

const SAMPLE_ATTACHMENTS: SampleAttachment[] = [
  { pageTitle: 'Quarterly planning', name: 'Whiteboard.jpg', content: WHITEBOARD },
  { pageTitle: 'Quarterly planning', name: 'Forecast.pdf', content: FORECAST_URL },
  { pageTitle: 'Ridge walk', name: 'Summit.jpg', content: RIDGE },
  { pageTitle: 'Ridge walk', name: 'Pines.jpg', content: PINES },
  { pageTitle: 'Ridge walk', name: 'Lake at dusk.jpg', content: SUNSET },
  { pageTitle: 'Tile samples', name: 'Showroom wall.jpg', content: TILES },
  { pageTitle: 'Tile samples', name: 'Costs.csv', content: COSTS_URL },
];

const MISSING_ATTACHMENTS: SampleAttachment[] = [
  { pageTitle: 'Vendor call', name: 'Warehouse.jpg', content: TILES, isMissing: true },
  { pageTitle: 'Vendor call', name: 'Contract.pdf', content: FORECAST_URL, isMissing: true },
];

const ALBUM_PHOTO_COUNT = 200;

/** The added rows share the file of the page's first photo, which keeps seeding fast. */
async function fillAlbum(database: Database, pageId: string): Promise<void> {
  const photos = await listAttachments(database, pageId);
  const [firstPhoto] = photos;
  if (!firstPhoto) throw new Error(`page ${pageId} has no photo`);
  await database.runTransaction(async (transaction) => {
    for (let index = photos.length; index < ALBUM_PHOTO_COUNT; index += 1) {
      await insertRow(transaction, 'attachment', {
        ...firstPhoto,
        id: transaction.generateId(),
        name: `Photo ${index + 1}.jpg`,
        createdAt: new Date(Date.parse(transaction.startedAt) + index).toISOString(),
      });
    }
  });
}

/** `sampleName` "attachments" adds files that are not on the device and a page of 200 photos. */
export async function seedSampleAttachments(
  database: Database,
  services: DeviceServices,
  sampleName: string,
): Promise<void> {
  const storage = createAttachmentStorage(database, services);
  const now = services.clock.getNow();
  const samples = [
    ...SAMPLE_ATTACHMENTS,
    ...(sampleName === 'attachments' ? MISSING_ATTACHMENTS : []),
  ];

  for (const [index, { pageTitle, name, content, isMissing }] of samples.entries()) {
    const pageId = await getPageId(database, pageTitle);
    const uri =
      typeof content === 'string' ? content : URL.createObjectURL(await drawPicture(content));
    const fields = describeSourceFile({ uri, name, mime: null }, now);
    const createdAt = subSeconds(now, samples.length - index).toISOString();
    const id = await storage.attachFile(uri, { ...fields, pageId, createdAt });
    if (isMissing) await services.files.deleteFile(getAttachmentPath({ id, mime: fields.mime }));
  }
  await storage.attachFile('/generated/melody.wav', {
    pageId: await getPageId(database, 'Quarterly planning'),
    kind: 'audio',
    name: 'Launch jingle',
    mime: 'audio/wav',
    durationSec: SAMPLE_AUDIO_DURATION_SEC,
    // Between the page's first and second attachment.
    createdAt: subSeconds(now, samples.length - 0.5).toISOString(),
  });
  if (sampleName === 'attachments')
    await fillAlbum(database, await getPageId(database, 'Ridge walk'));
}
