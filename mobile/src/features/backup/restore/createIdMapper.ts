import { computeSuccessorId } from '../../tasks/recurrence';

export type IdMapper = (backupId: string) => string;

/**
 * Gives each id of a backup a new one, because the server never recreates a purged id. A task's
 * successor gets the id that derives from the task's new id, so completing it again adds no copy.
 */
export function createIdMapper(taskIds: string[], generateId: () => string): IdMapper {
  const newIds = new Map<string, string>();

  function mapId(backupId: string): string {
    const newId = newIds.get(backupId) ?? generateId();
    newIds.set(backupId, newId);
    return newId;
  }

  const successorIdsByTaskId = new Map(taskIds.map((id) => [id, computeSuccessorId(id)]));
  const successorIds = new Set(successorIdsByTaskId.values());
  for (const firstTaskId of taskIds.filter((id) => !successorIds.has(id))) {
    let newId = mapId(firstTaskId);
    let successorId = successorIdsByTaskId.get(firstTaskId);
    while (successorId !== undefined) {
      newId = computeSuccessorId(newId);
      newIds.set(successorId, newId);
      successorId = successorIdsByTaskId.get(successorId);
    }
  }
  return mapId;
}
