// Which columns sync, and how their values differ between SQLite and the API.
import type {
  AttachmentCreate,
  PageCreate,
  SketchDocCreate,
  TabCreate,
  TaskCreate,
} from '../../api/generated/schema';
import type { Entity } from '../../db/entities';
import type { SqlValue } from '../../device/sqlite';

export type Fields = Record<string, SqlValue>;

/** The fields of a `create`. The app also owns `deletedAt`, which only an `update` carries. */
export const CREATE_PAYLOAD_FIELDS: Record<Entity, string[]> = {
  tab: ['name', 'colour', 'sortOrder', 'updatedAt'] satisfies (keyof TabCreate)[],
  page: [
    'tabId',
    'date',
    'title',
    'sortOrder',
    'bodyJson',
    'plainText',
    'updatedAt',
  ] satisfies (keyof PageCreate)[],
  task: [
    'tabId',
    'pageId',
    'title',
    'notes',
    'dueAt',
    'allDay',
    'priority',
    'sortOrder',
    'status',
    'completedAt',
    'recurRule',
    'recurInterval',
    'seriesId',
    'updatedAt',
  ] satisfies (keyof TaskCreate)[],
  attachment: [
    'pageId',
    'ownerAttachmentId',
    'kind',
    'name',
    'mime',
    'sizeBytes',
    'durationSec',
    'createdAt',
    'updatedAt',
  ] satisfies (keyof AttachmentCreate)[],
  sketchDoc: [
    'strokesJson',
    'imagesJson',
    'labelsJson',
    'updatedAt',
  ] satisfies (keyof SketchDocCreate)[],
};

/** The columns that a pull writes. All others stay on the device. */
export const PULLED_FIELDS: Record<Entity, string[]> = {
  tab: [...CREATE_PAYLOAD_FIELDS.tab, 'deletedAt'],
  page: [...CREATE_PAYLOAD_FIELDS.page, 'deletedAt', 'version', 'conflictOfPageId'],
  task: [...CREATE_PAYLOAD_FIELDS.task, 'deletedAt'],
  attachment: [...CREATE_PAYLOAD_FIELDS.attachment, 'deletedAt', 'remoteKey'],
  sketchDoc: CREATE_PAYLOAD_FIELDS.sketchDoc,
};

export const BODY_FIELDS = ['bodyJson', 'plainText'];

const COUPLED_FIELDS = [
  BODY_FIELDS,
  ['status', 'completedAt'],
  ['dueAt', 'allDay'],
  ['recurRule', 'recurInterval'],
];

/** Returns the fields that an update of `changedColumns` sends: the synced ones and their pairs. */
export function listUpdateFields(entity: Entity, changedColumns: string[]): string[] {
  const fields = changedColumns
    .filter((column) => column === 'deletedAt' || CREATE_PAYLOAD_FIELDS[entity].includes(column))
    .flatMap((column) => COUPLED_FIELDS.find((pair) => pair.includes(column)) ?? column);
  return [...new Set(fields)];
}

/** U+0000 and unpaired surrogates. A paste can contain them, and the server rejects them. */
const INVALID_CHARACTERS = /[\0\ud800-\udfff]/gu;

function convertToApiValue(field: string, value: unknown): unknown {
  if (field === 'allDay') return Boolean(value);
  return typeof value === 'string' ? value.replace(INVALID_CHARACTERS, '\ufffd') : value;
}

/** The outbox holds values as SQLite stores them. */
export function convertToPayload(fields: Record<string, unknown>): unknown {
  return Object.fromEntries(
    Object.entries(fields).map(([field, value]) => [field, convertToApiValue(field, value)]),
  );
}

export function convertToSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}
