import assert from 'node:assert/strict';
import { createApiClient } from '../../../mobile/src/api/apiClient';
import type { Change } from '../../../mobile/src/api/generated/schema';
import type { Database } from '../../../mobile/src/db/database';
import { ENTITIES, ENTITY_DEFINITIONS } from '../../../mobile/src/db/entities';

/** Returns the account's rows and tombstones. */
export async function listServerChanges(serverUrl: string, token: string) {
  const client = createApiClient({ serverUrl, token });
  const changes: Change[] = [];
  for (let since = '', hasMore = true; hasMore;) {
    const response = await client.pullChanges({ since });
    changes.push(...response.changes);
    ({ cursor: since, hasMore } = response);
  }
  return changes;
}

/** Invariant 1: the device has nothing pending, and holds exactly the server's rows. */
export async function assertConvergence(database: Database, serverChanges: Change[]) {
  for (const table of ['outbox', 'hiddenRows']) {
    const rows = await database.query(`SELECT * FROM ${table}`);
    assert.equal(rows.length, 0, `convergence: ${table} still holds ${JSON.stringify(rows)}`);
  }
  for (const entity of ENTITIES) {
    const serverRows = serverChanges.flatMap((change) =>
      change.entity === entity ? (change.row ?? []) : [],
    );
    const localRows = await database.query<Record<string, unknown>>(
      `SELECT * FROM ${ENTITY_DEFINITIONS[entity].table}`,
    );
    assert.equal(localRows.length, serverRows.length, `convergence: the ${entity} counts differ`);
    for (const serverRow of serverRows) {
      const localRow = localRows.find(({ id }) => id === serverRow.id);
      for (const [field, value] of Object.entries(serverRow)) {
        // The device stores no userId, and keeps the updatedAt of an edit that had no effect.
        if (field === 'userId' || field === 'updatedAt') continue;
        const expected = typeof value === 'boolean' ? Number(value) : value;
        assert.equal(
          localRow?.[field],
          expected,
          `convergence: ${field} of ${entity} ${serverRow.id} differs`,
        );
      }
    }
  }
}
