import type { Entity, EntityRows, Timestamp } from '../../../db/entities';
import { getAttachmentPath } from '../../attachments/attachmentStorage';
import { remapImageIds } from '../../sketch/sketchDoc';
import type { BackupRows } from '../format';
import type { IdMapper } from './createIdMapper';

export interface Conversion {
  mapId: IdMapper;
  restoredAt: Timestamp;
  hasFile: (attachmentId: string) => boolean;
}

type Identity = Pick<EntityRows['tab'], 'id' | 'deletedAt'>;

/** A row in Trash gets the full retention period again, as it does on the server. */
function convertIdentity({ id, deletedAt }: Identity, { mapId, restoredAt }: Conversion): Identity {
  return { id: mapId(id), deletedAt: deletedAt && restoredAt };
}

const CONVERTERS: {
  [Name in Entity]: (row: BackupRows[Name], conversion: Conversion) => EntityRows[Name];
} = {
  tab: (row, conversion) => ({ ...row, ...convertIdentity(row, conversion) }),
  page: (row, conversion) => ({
    ...row,
    ...convertIdentity(row, conversion),
    tabId: conversion.mapId(row.tabId),
  }),
  task: (row, conversion) => ({
    ...row,
    ...convertIdentity(row, conversion),
    tabId: conversion.mapId(row.tabId),
    pageId: row.pageId && conversion.mapId(row.pageId),
    seriesId: row.seriesId && conversion.mapId(row.seriesId),
  }),
  attachment: (row, conversion) => ({
    ...row,
    ...convertIdentity(row, conversion),
    pageId: conversion.mapId(row.pageId),
    ownerAttachmentId: row.ownerAttachmentId && conversion.mapId(row.ownerAttachmentId),
    localUri: conversion.hasFile(row.id)
      ? getAttachmentPath({ id: conversion.mapId(row.id), mime: row.mime })
      : null,
    remoteKey: null,
    uploadState: 'pending',
  }),
  sketchDoc: (row, { mapId }) => ({
    ...row,
    id: mapId(row.id),
    imagesJson: remapImageIds(row.imagesJson, mapId),
  }),
};

/** Converts the rows of a backup to rows of the database, with new ids. */
export function convertRows<Name extends Entity>(
  entity: Name,
  rows: BackupRows[Name][],
  conversion: Conversion,
): EntityRows[Name][] {
  return rows.map((row) => CONVERTERS[entity](row, conversion));
}
