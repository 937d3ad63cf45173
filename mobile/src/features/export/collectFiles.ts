import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import { findAttachment, type Attachment } from '../attachments/attachmentsRepository';
import type { Media } from '../media/startMedia';

type OmissionReason = 'missing' | 'unreadable' | 'tooLarge';

/** An attachment that an export should hold but cannot. */
export interface Omission {
  attachment: Attachment;
  reason: OmissionReason;
}

export interface ExportContext {
  database: Database;
  media: Pick<Media, 'downloadMissingFiles'>;
  services: DeviceServices;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

async function findFileUri(
  { database, services: { files } }: ExportContext,
  attachmentId: string,
): Promise<string | null> {
  const attachment = await findAttachment(database, attachmentId);
  if (!attachment?.localUri) return null;
  const uri = files.getUri(attachment.localUri);
  return (await files.getSizeBytes(uri)) === null ? null : uri;
}

/** Downloads the missing files, then converts each file in turn. Rejects once `signal` is aborted. */
export async function collectFiles<Item extends object>(
  context: ExportContext,
  attachments: Attachment[],
  convertFile: (attachment: Attachment, uri: string) => Promise<Item | OmissionReason>,
): Promise<{ items: Item[]; omissions: Omission[] }> {
  const { media, onProgress, signal } = context;
  const downloadWeight = attachments.some(({ localUri }) => localUri === null) ? 0.5 : 0;
  await media.downloadMissingFiles({
    attachmentIds: attachments.map(({ id }) => id),
    onProgress: (fraction) => onProgress(downloadWeight * fraction),
    signal,
  });

  const items: Item[] = [];
  const omissions: Omission[] = [];
  for (const [index, attachment] of attachments.entries()) {
    const uri = await findFileUri(context, attachment.id);
    if (signal.aborted) throw new Error('export was aborted');
    const result = uri === null ? 'missing' : await convertFile(attachment, uri);
    if (typeof result === 'string') omissions.push({ attachment, reason: result });
    else items.push(result);
    onProgress(downloadWeight + ((1 - downloadWeight) * (index + 1)) / attachments.length);
  }
  return { items, omissions };
}
