import { createNotebookTables } from './001-notebook';

/** The migration at index N produces schema version N + 1. Never edit a released migration. */
export const MIGRATIONS: readonly string[] = [createNotebookTables];
