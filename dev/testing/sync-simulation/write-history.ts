import type { EntityName } from '@/domain/records';
import type { Reader } from '@/lib/database/database';
import type { SyncedRecord } from '@/lib/sync/remote-store';
import { pickSyncedFields } from '@dev/testing/synced-records';
import { isEqual, omit } from 'es-toolkit';
import { ENTITIES, ENTITY_NAMES } from '@/lib/database/entities';

export type RecordVersion = { entity: EntityName; record: SyncedRecord };
export type Snapshot = Map<string, RecordVersion>;

/** A version that an auditor made, with the rows that the device held just before. */
export type Write = RecordVersion & { deviceIndex: number; seenRows: Snapshot };

export async function readSnapshot(reader: Reader): Promise<Snapshot> {
  const snapshot: Snapshot = new Map();
  for (const entity of ENTITY_NAMES) {
    for (const row of await reader.select().from(ENTITIES[entity].table)) {
      const record = pickSyncedFields(entity, row);
      snapshot.set(record.id, { entity, record });
    }
  }
  return snapshot;
}

export function getParentIds({ entity, record }: RecordVersion): string[] {
  return ENTITIES[entity].parentLinks.map(link => record[link.column.name]).filter(id => typeof id === 'string');
}

/** A restore changes `deleted` and an upload changes `remotePath`, and neither is an edit. */
export function hasSameContent(first: SyncedRecord, second: SyncedRecord): boolean {
  return isEqual(omit(first, ['deleted', 'remotePath']), omit(second, ['deleted', 'remotePath']));
}

/** Every write of one simulation. */
export function createWriteHistory() {
  const writes: Write[] = [];
  /** Records that Undo removed without a tombstone. */
  const erasedIds = new Set<string>();

  function isInSubtree(version: RecordVersion, rootId: string): boolean {
    return version.record.id === rootId || getParentIds(version).some((parentId) => {
      const parent = writes.find(write => write.record.id === parentId);
      return parent !== undefined && isInSubtree(parent, rootId);
    });
  }

  return {
    writes,
    erasedIds,
    isInSubtree,
    addChanges(deviceIndex: number, before: Snapshot, after: Snapshot): void {
      for (const [id, version] of after) {
        if (!isEqual(version, before.get(id))) {
          writes.push({ ...version, deviceIndex, seenRows: before });
        }
      }
      [...before.keys()].filter(id => !after.has(id)).forEach(id => erasedIds.add(id));
    },
  };
}

export type WriteHistory = ReturnType<typeof createWriteHistory>;
