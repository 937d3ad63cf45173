import type { Database } from '@daybinder/mobile/src/db/database';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import {
  createAttachmentStorage,
  getAttachmentPath,
} from '@daybinder/mobile/src/features/attachments/attachmentStorage';
import { describeSourceFile } from '@daybinder/mobile/src/features/attachments/describeSourceFile';
import { subSeconds } from 'date-fns/subSeconds';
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

/** Added by `/?sample=attachments`. */
const EXTREME_ATTACHMENTS: SampleAttachment[] = [
  { pageTitle: 'Vendor call', name: 'Warehouse.jpg', content: TILES, isMissing: true },
  { pageTitle: 'Vendor call', name: 'Contract.pdf', content: FORECAST_URL, isMissing: true },
  ...Array.from({ length: 197 }, (_, index) => ({
    pageTitle: 'Ridge walk',
    name: `Photo ${index + 4}.jpg`,
    content: index % 2 === 0 ? RIDGE : PINES,
  })),
];

export async function seedSampleAttachments(
  database: Database,
  services: DeviceServices,
  sampleName: string,
): Promise<void> {
  const storage = createAttachmentStorage(database, services);
  const now = services.clock.getNow();
  const samples = [
    ...SAMPLE_ATTACHMENTS,
    ...(sampleName === 'attachments' ? EXTREME_ATTACHMENTS : []),
  ];
  const urisByPicture = new Map<Picture, string>();

  async function getContentUri(content: SampleAttachment['content']): Promise<string> {
    if (typeof content === 'string') return content;
    const uri = urisByPicture.get(content) ?? URL.createObjectURL(await drawPicture(content));
    urisByPicture.set(content, uri);
    return uri;
  }

  for (const [index, { pageTitle, name, content, isMissing }] of samples.entries()) {
    const [page] = await database.query<{ id: string }>('SELECT id FROM pages WHERE title = ?', [
      pageTitle,
    ]);
    if (!page) throw new Error(`no sample page has the title "${pageTitle}"`);
    const uri = await getContentUri(content);
    const fields = describeSourceFile({ uri, name, mime: null }, now);
    const createdAt = subSeconds(now, samples.length - index).toISOString();
    const id = await storage.attachFile(uri, { ...fields, pageId: page.id, createdAt });
    if (isMissing) await services.files.deleteFile(getAttachmentPath({ id, mime: fields.mime }));
  }
}
