import type {
  Change,
  Mutation,
  PullResponse,
  User,
} from '@daybinder/mobile/src/api/generated/schema';
import { randomUUID } from 'node:crypto';

const SERVER_FIELDS = { deletedAt: null, version: 1, conflictOfPageId: null, remoteKey: null };

interface StoredChange {
  sequence: number;
  entity: Change['entity'];
  id: string;
  row: object | null;
}

/** One account's rows, in memory. The last write wins: there are no merge rules and no validation. */
export class MockAccount {
  readonly user: User;
  readonly mediaByKey = new Map<string, Buffer>();
  readonly cursorListeners = new Set<() => void>();

  private readonly changesByKey = new Map<string, StoredChange>();
  private lastSequence = 0;

  constructor(email: string) {
    this.user = { id: randomUUID(), email, createdAt: new Date().toISOString() };
  }

  getCursor(): string {
    return String(this.lastSequence);
  }

  applyMutation(mutation: Mutation): void {
    if (mutation.op !== 'purge') {
      this.writeFields(mutation.entity, mutation.id, mutation.payload);
      return;
    }
    const purgedIds = mutation.payload.expectedRows.map(({ id }) => id);
    for (const change of this.changesByKey.values()) {
      if (purgedIds.includes(change.id))
        Object.assign(change, { sequence: ++this.lastSequence, row: null });
    }
  }

  writeFields(entity: Change['entity'], id: string, fields: object): void {
    const key = `${entity} ${id}`;
    const storedRow = this.changesByKey.get(key)?.row;
    const row =
      storedRow === null
        ? null
        : { id, userId: this.user.id, ...SERVER_FIELDS, ...storedRow, ...fields };
    this.changesByKey.set(key, { sequence: ++this.lastSequence, entity, id, row });
  }

  notifyCursorListeners(): void {
    for (const listener of this.cursorListeners) listener();
  }

  listChanges(since: number, limit: number): PullResponse {
    const newChanges = [...this.changesByKey.values()]
      .filter(({ sequence }) => sequence > since)
      .sort((first, second) => first.sequence - second.sequence);
    const changes = newChanges.slice(0, limit);
    return {
      changes: changes.map(({ entity, id, row }) => ({ entity, id, row }) as Change),
      cursor: String(changes.at(-1)?.sequence ?? since),
      hasMore: newChanges.length > limit,
    };
  }
}
