import type { Queryable } from './database';
import { ENTITIES, ENTITY_DEFINITIONS, type Entity, type RowReference } from './entities';

export interface RowGroup {
  entity: Entity;
  ids: string[];
}

/** Returns `roots` and all of their descendants, parents first, whether in Trash or not. */
export async function listSubtree(source: Queryable, roots: RowGroup): Promise<RowGroup[]> {
  if (roots.ids.length === 0) return [];
  const groups = [roots];
  for (const entity of ENTITIES) {
    const { table, parents } = ENTITY_DEFINITIONS[entity];
    const parent = parents.find((candidate) => candidate.entity === roots.entity);
    if (!parent) continue;
    const children = await source.query<{ id: string }>(
      `SELECT id FROM ${table} WHERE ${parent.column} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(roots.ids)],
    );
    groups.push(...(await listSubtree(source, { entity, ids: children.map(({ id }) => id) })));
  }
  return groups;
}

/** As `listSubtree`, for `roots` of any entity. A row under two of them is listed twice. */
export async function listSubtrees(
  source: Queryable,
  roots: { entity: Entity; id: string }[],
): Promise<RowGroup[]> {
  const groups: RowGroup[] = [];
  for (const entity of ENTITIES) {
    const ids = roots.filter((root) => root.entity === entity).map(({ id }) => id);
    groups.push(...(await listSubtree(source, { entity, ids })));
  }
  return groups;
}

/** Returns the distinct ids of `roots` and of all their descendants. */
export async function listSubtreeIds(
  source: Queryable,
  roots: { entity: Entity; id: string }[],
): Promise<string[]> {
  const groups = await listSubtrees(source, roots);
  return [...new Set(groups.flatMap(({ ids }) => ids))];
}

/** Returns those of `reference` and its ancestors that have `deletedAt` set, parents first. */
export async function listTrashedLineage(
  source: Queryable,
  reference: RowReference,
): Promise<RowReference[]> {
  const { table, parents } = ENTITY_DEFINITIONS[reference.entity];
  const columns = ['deletedAt', ...parents.map(({ column }) => column)];
  const [row] = await source.query<Record<string, string | null>>(
    `SELECT ${columns.join(', ')} FROM ${table} WHERE id = ?`,
    [reference.id],
  );
  if (!row) return [];
  const lineage: RowReference[] = [];
  for (const { entity, column } of parents) {
    const id = row[column];
    if (id) lineage.push(...(await listTrashedLineage(source, { entity, id })));
  }
  return row.deletedAt ? [...lineage, reference] : lineage;
}
