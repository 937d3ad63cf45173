import { createNotebookTables } from './001-notebook';
import { createTimelineIndex } from './002-timeline';
import { createSearchTables } from './003-search';
import { createSyncTables } from './004-sync';
import { createOpenTasksIndex } from './005-tasks';
import { createPendingRecordingsTable } from './006-recordings';
import { createSketchDraftsTable } from './007-sketchDrafts';
import { addMediaTransferState } from './008-media';
import { addMissingSearchEntries } from './009-searchBackfill';
import { createOutboxBodyTriggers } from './010-outboxBodies';

/** The migration at index N produces schema version N + 1. Never edit a released migration. */
export const MIGRATIONS: readonly string[] = [
  createNotebookTables,
  createTimelineIndex,
  createSearchTables,
  createSyncTables,
  createOpenTasksIndex,
  createPendingRecordingsTable,
  createSketchDraftsTable,
  addMediaTransferState,
  addMissingSearchEntries,
  createOutboxBodyTriggers,
];
