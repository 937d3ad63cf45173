import assert from 'node:assert/strict';
import type { Change, PageRow } from '../../../mobile/src/api/generated/schema';

interface PageText {
  id: string;
  plainText: string;
}

/**
 * What the users did and the server answered, against which invariants 2 to 4 are checked.
 * Every edit appends a unique word, so a body descends from another exactly if it starts with it.
 */
export class History {
  readonly savedBodies: PageText[] = [];
  /** The bodies that a device held when its user purged them. */
  readonly purgedBodies: PageText[] = [];
  readonly tombstoneKeys = new Set<string>();
  lostMessageCount = 0;

  /** Invariant 4: no pull returns a row after one returned its tombstone. */
  recordPull(changes: Change[]) {
    for (const { entity, id, row } of changes) {
      const key = `${entity} ${id}`;
      if (row === null) this.tombstoneKeys.add(key);
      else assert.ok(!this.tombstoneKeys.has(key), `resurrection: ${key} returned`);
    }
  }

  /** Invariant 2. */
  assertNoLostText(serverPages: PageRow[]) {
    const erasedBodies = this.purgedBodies.filter(
      ({ id }) => !serverPages.some((page) => page.id === id),
    );
    const candidates = [...serverPages, ...erasedBodies];
    for (const { id, plainText } of this.savedBodies) {
      assert.ok(
        candidates.some((candidate) => candidate.plainText.startsWith(plainText)),
        `lost text: "${plainText}" of page ${id}`,
      );
    }
  }

  /** Invariant 3: a copy holds one of two concurrent edits, or an edit of a purged page. */
  assertNoFalseConflicts(serverPages: PageRow[]) {
    for (const { conflictOfPageId, plainText } of serverPages) {
      if (conflictOfPageId === null || this.tombstoneKeys.has(`page ${conflictOfPageId}`)) continue;
      const edits = this.savedBodies
        .filter(({ id }) => id === conflictOfPageId)
        .map((body) => body.plainText);
      const isConcurrent = (edit: string) =>
        edits.some((other) => !other.startsWith(edit) && !edit.startsWith(other));
      assert.ok(
        edits.some((edit) => plainText.startsWith(edit) && isConcurrent(edit)),
        `false conflict: copy "${plainText}" of page ${conflictOfPageId}`,
      );
    }
  }
}
