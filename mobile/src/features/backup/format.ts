// Version 1 of the format in docs/backup-format.md. A backup outlives the release that wrote it,
// so these schemas are independent of the API's, and a released version never changes.
import { z } from 'zod';
import type { Entity } from '../../db/entities';

export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'daybinder-backup.json';
export const DATA_DIRECTORY = 'data';
export const FILES_DIRECTORY = 'attachments';
export const MARKDOWN_DIRECTORY = 'pages';

const id = z.guid();
const timestamp = z.iso.datetime({ precision: 3 });
const count = z.int().nonnegative();
const trashableFields = { id, updatedAt: timestamp, deletedAt: timestamp.nullable() };

export const versionSchema = z.object({ version: z.int().positive() });

export const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  createdAt: timestamp,
  partCounts: z.object({
    tab: count,
    page: count,
    task: count,
    attachment: count,
    sketchDoc: count,
  }),
});

// Text has no length limit here, so that a row which the server rejected still restores.
const rowSchemas = {
  tab: z.object({
    ...trashableFields,
    name: z.string(),
    colour: z.string().regex(/^#[\da-f]{6}$/i),
    sortOrder: z.int(),
  }),
  page: z.object({
    ...trashableFields,
    tabId: id,
    date: z.iso.date(),
    title: z.string(),
    sortOrder: z.int(),
    plainText: z.string(),
    bodyJson: z.string(),
  }),
  task: z.object({
    ...trashableFields,
    tabId: id,
    pageId: id.nullable(),
    title: z.string(),
    notes: z.string(),
    dueAt: timestamp.nullable(),
    allDay: z.literal([0, 1]),
    priority: z.enum(['high', 'medium', 'low', 'none']),
    sortOrder: z.int(),
    status: z.enum(['open', 'done']),
    completedAt: timestamp.nullable(),
    recurRule: z.enum(['none', 'daily', 'weekly', 'monthly', 'yearly']),
    recurInterval: z.int().positive(),
    seriesId: id.nullable(),
  }),
  attachment: z.object({
    ...trashableFields,
    pageId: id,
    ownerAttachmentId: id.nullable(),
    kind: z.enum(['photo', 'sketch', 'file', 'audio']),
    name: z.string(),
    mime: z.string(),
    sizeBytes: count,
    durationSec: count.nullable(),
    createdAt: timestamp,
  }),
  sketchDoc: z.object({
    id,
    updatedAt: timestamp,
    strokesJson: z.string(),
    imagesJson: z.string(),
    labelsJson: z.string(),
  }),
};

export type Manifest = z.infer<typeof manifestSchema>;
export type BackupRows = { [Name in Entity]: z.infer<(typeof rowSchemas)[Name]> };

export const ROW_SCHEMAS: { [Name in Entity]: z.ZodType<BackupRows[Name]> } = rowSchemas;

/** Each field has the name of its column. */
export function listFields(entity: Entity): string[] {
  return Object.keys(rowSchemas[entity].shape);
}

export function getPartPath(entity: Entity, partIndex: number): string {
  return `${DATA_DIRECTORY}/${entity}-${String(partIndex + 1).padStart(4, '0')}.json`;
}
