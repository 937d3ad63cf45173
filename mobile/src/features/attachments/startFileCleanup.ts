import type { Database } from '../../db/database';
import type { AttachmentStorage } from './attachmentStorage';

/** A burst of commits, such as an import of many photos, causes one directory scan. */
export const CLEANUP_DEBOUNCE_MS = 2000;

/**
 * Deletes the files that have no row, now and after commits that change attachments. That covers
 * a purge from any source and an import that a kill interrupted. Returns the stop function.
 */
export function startFileCleanup(database: Database, storage: AttachmentStorage): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runCleanup(): void {
    // A failed cleanup loses nothing, and the next one repeats it.
    storage.deleteOrphanedFiles().catch(() => undefined);
  }

  runCleanup();
  const unsubscribe = database.subscribeToCommits((tags) => {
    if (!tags.includes('attachment')) return;
    clearTimeout(timer);
    timer = setTimeout(runCleanup, CLEANUP_DEBOUNCE_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
