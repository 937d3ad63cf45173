import type { Database } from '../../db/database';
import type { Lifecycle } from '../../device/lifecycle';
import { purgeExpiredTrash } from './trashRepository';

/** Purges expired Trash now and on every resume. Returns the stop function. */
export function startTrashExpiry(database: Database, lifecycle: Lifecycle): () => void {
  function runPurge(): void {
    // A failed purge loses nothing, and the next resume repeats it.
    purgeExpiredTrash(database).catch(() => undefined);
  }

  runPurge();
  return lifecycle.subscribe((state) => {
    if (state === 'active') runPurge();
  });
}
