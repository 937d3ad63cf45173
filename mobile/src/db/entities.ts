import type { LocalDate } from '../features/calendar/localDate';

/** RFC 3339 in UTC with milliseconds, so text order is time order. */
export type Timestamp = string;

interface BaseRow {
  id: string;
  updatedAt: Timestamp;
}

interface TrashableRow extends BaseRow {
  /** Set on the deleted row only. The `live*` views also check its ancestors. */
  deletedAt: Timestamp | null;
}

export interface TabRow extends TrashableRow {
  name: string;
  /** The light accent, as `#rrggbb`. */
  colour: string;
  sortOrder: number;
}

export interface PageRow extends TrashableRow {
  tabId: string;
  date: LocalDate;
  title: string;
  sortOrder: number;
  plainText: string;
  bodyJson: string;
}

export interface TaskRow extends TrashableRow {
  tabId: string;
  /** A link that may dangle. */
  pageId: string | null;
  title: string;
  notes: string;
  dueAt: Timestamp | null;
  allDay: 0 | 1;
  priority: 'high' | 'medium' | 'low' | 'none';
  sortOrder: number;
  status: 'open' | 'done';
  completedAt: Timestamp | null;
  recurRule: 'none' | 'daily' | 'weekly' | 'monthly' | 'yearly';
  recurInterval: number;
  seriesId: string | null;
}

export interface AttachmentRow extends TrashableRow {
  pageId: string;
  /** The sketch that this photo is placed on. */
  ownerAttachmentId: string | null;
  kind: 'photo' | 'sketch' | 'file' | 'audio';
  name: string;
  mime: string;
  sizeBytes: number;
  durationSec: number | null;
  createdAt: Timestamp;
  remoteKey: string | null;
  /** Relative to the document directory. Null when the file is not on this device. */
  localUri: string | null;
  uploadState: 'pending' | 'uploading' | 'done' | 'failed';
}

/** Shares its `id` with its attachment. */
export interface SketchDocRow extends BaseRow {
  strokesJson: string;
  imagesJson: string;
  labelsJson: string;
}

export interface EntityRows {
  tab: TabRow;
  page: PageRow;
  task: TaskRow;
  attachment: AttachmentRow;
  sketchDoc: SketchDocRow;
}

export type Entity = keyof EntityRows;
type TrashableEntity = Exclude<Entity, 'sketchDoc'>;

export interface RowReference {
  entity: TrashableEntity;
  id: string;
}

interface EntityDefinition {
  table: string;
  parents: { entity: TrashableEntity; column: string }[];
}

export const ENTITY_DEFINITIONS: Record<Entity, EntityDefinition> = {
  tab: { table: 'tabs', parents: [] },
  page: { table: 'pages', parents: [{ entity: 'tab', column: 'tabId' }] },
  task: { table: 'tasks', parents: [{ entity: 'tab', column: 'tabId' }] },
  attachment: {
    table: 'attachments',
    parents: [
      { entity: 'page', column: 'pageId' },
      { entity: 'attachment', column: 'ownerAttachmentId' },
    ],
  },
  sketchDoc: { table: 'sketchDocs', parents: [{ entity: 'attachment', column: 'id' }] },
};

/** Parents come before their children. */
export const ENTITIES = Object.keys(ENTITY_DEFINITIONS) as Entity[];
